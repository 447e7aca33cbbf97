import { recordAudit } from '../audit.js';
import { loadBsCorrections } from '../calendar/corrections.js';
import { ApiError } from '../errors.js';
import { runInTransaction } from '../transaction.js';

const MAX_REPORTED_PROBLEMS = 100;

class ImportError extends ApiError {
  constructor(result) {
    const [{ row, column, message }] = result.problems;
    const firstProblem = [row && `Row ${row}`, column, message].filter(Boolean).join(': ');
    super(422, 'import_rejected', `Nothing was imported. ${firstProblem}`, { file: firstProblem });
    this.responseFields = result;
  }
}

/** Parses `file` and, unless `query.preview`, stores all of its items or, on any problem, none. */
export async function runImport(services, { name, parse, store, actor, file, query }) {
  const corrections = await loadBsCorrections(services);
  const { items, problems } = await parse(services, { file, query, corrections });
  const sortedProblems = problems.toSorted((first, second) => first.row - second.row);
  const result = { items, problems: sortedProblems.slice(0, MAX_REPORTED_PROBLEMS) };
  if (query.preview) return result;
  if (problems.length > 0) throw new ImportError(result);

  await runInTransaction(services, async (transaction) => {
    await store(transaction, { actor, items, query, corrections });
    const label = items.length === 1 ? '1 row' : `${items.length} rows`;
    await recordAudit(transaction, { actor, action: `${name}.import`, label });
  });
  return result;
}
