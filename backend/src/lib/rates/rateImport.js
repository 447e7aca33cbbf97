// Imports a spreadsheet, whose prices count as an editor's, or a source's JSON file.
import { findRateItem } from '@sarsarti/rules/rates/catalog.js';
import { pickPrices } from '@sarsarti/rules/rates/prices.js';
import { getToday } from '../currentDate.js';
import { parseFile } from '../imports/fileParsing.js';
import { createProblem } from '../imports/problems.js';
import { decodeText } from '../imports/table.js';
import { SourceError } from '../sources/sourceError.js';
import { runWithRateLock } from './rateRecords.js';
import { applyPlan, getLastAllowedDate, loadEditorPlan, loadSourcePlan } from './readings.js';

const isJson = (file) => /^\s*(\{|\[\s*[{\]])/.test(decodeText(file));

function serializeStep({ reading, outcome, message }) {
  const { kind, code, label, unit } = findRateItem(reading.code);
  return {
    row: reading.row ?? null,
    kind,
    code,
    label,
    unit,
    date: reading.date,
    ...pickPrices(reading),
    effectiveAt: reading.effectiveAt ?? null,
    outcome,
    message: message ?? null,
  };
}

async function previewSourceFile(services, { file }) {
  try {
    const readings = await parseFile('rateSource', file, getLastAllowedDate(services));
    const steps = await loadSourcePlan(services, readings);
    return { items: steps.map(serializeStep), problems: [] };
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    return { items: [], problems: [createProblem({ message: error.message })] };
  }
}

function toAnomalyProblem({ reading, anomaly }) {
  const message = `${anomaly.message} If that is right, allow unusual prices.`;
  return createProblem({ row: reading.row, column: anomaly.field, message });
}

async function previewSheet(services, { file, query, corrections }) {
  const { items: readings, problems } = await parseFile('rateSheet', file, {
    corrections,
    defaultDate: query.date ?? getToday(services.clock),
    lastAllowedDate: getLastAllowedDate(services),
  });
  const steps = await loadEditorPlan(services, readings);
  const questionedSteps = query.allowAnomalies ? [] : steps.filter((step) => step.anomaly);
  return {
    items: steps.map(serializeStep),
    problems: [...problems, ...questionedSteps.map(toAnomalyProblem)],
  };
}

/** Returns `{ items, problems }`; each item says what storing it would do. */
export function previewRateImport(services, upload) {
  return isJson(upload.file) ? previewSourceFile(services, upload) : previewSheet(services, upload);
}

export function storeRateImport(services, { items }) {
  // Only a source's readings carry their own time.
  const loadPlan = items[0].effectiveAt ? loadSourcePlan : loadEditorPlan;
  return runWithRateLock(services, async (transaction) =>
    applyPlan(transaction, await loadPlan(transaction, items)),
  );
}
