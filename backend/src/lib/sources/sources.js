// The admin's operations on sources. `input` is a parsed sourceRequestSchema.
import { recordAudit } from '../audit.js';
import { FieldConflictError, NotFoundError } from '../errors.js';
import { runExclusively } from '../transaction.js';
import { pollSource } from './polling.js';

const INITIAL_POLL_STATE = {
  etag: null,
  lastModified: null,
  failureCount: 0,
  lastError: null,
  lastPolledAt: null,
  lastSuccessAt: null,
};

function serializeSource(source) {
  return {
    id: source.id,
    kind: source.kind,
    name: source.name,
    url: source.url,
    category: source.category,
    intervalMinutes: source.intervalMinutes,
    isEnabled: source.isEnabled,
    failureCount: source.failureCount,
    lastError: source.lastError,
    lastPolledAt: source.lastPolledAt,
    lastSuccessAt: source.lastSuccessAt,
    nextPollAt: source.nextPollAt,
  };
}

async function getSourceRecord({ db }, id) {
  const source = await db.source.findUnique({ where: { id } });
  if (!source) throw new NotFoundError('Source');
  return source;
}

/** Runs `write` and its audit entry in one transaction; `write` resolves to { verb, source }. */
function writeSource(services, actor, write) {
  // A URL can be too long for a unique index, so a lock guards the check for duplicates.
  return runExclusively(services, 'sources', async (transaction) => {
    const { verb, source } = await write(transaction);
    const action = `source.${verb}`;
    await recordAudit(transaction, { actor, action, targetId: source.id, label: source.name });
    return serializeSource(source);
  });
}

async function rejectDuplicateUrl({ db }, url) {
  const duplicate = await db.source.findFirst({ where: { url } });
  if (!duplicate) return;
  const message = `"${duplicate.name}" already has this address.`;
  throw new FieldConflictError('duplicate_source', 'url', message);
}

export async function listSources({ db }) {
  const sources = await db.source.findMany({ orderBy: [{ kind: 'asc' }, { name: 'asc' }] });
  return sources.map(serializeSource);
}

export function createSource(services, { actor, input }) {
  return writeSource(services, actor, async (transaction) => {
    await rejectDuplicateUrl(transaction, input.url);
    const now = services.clock.now();
    const data = { ...input, createdAt: now, nextPollAt: now };
    return { verb: 'create', source: await transaction.db.source.create({ data }) };
  });
}

function getUpdateVerb(previous, { isEnabled }) {
  if (previous.isEnabled === isEnabled) return 'update';
  return isEnabled ? 'resume' : 'pause';
}

export function updateSource(services, { actor, id, input }) {
  return writeSource(services, actor, async (transaction) => {
    const previous = await getSourceRecord(transaction, id);
    if (input.url !== previous.url) await rejectDuplicateUrl(transaction, input.url);
    const isSameTarget = input.url === previous.url && input.kind === previous.kind;
    const source = await transaction.db.source.update({
      where: { id },
      data: {
        ...input,
        ...(!isSameTarget && INITIAL_POLL_STATE),
        nextPollAt: services.clock.now(),
      },
    });
    return { verb: getUpdateVerb(previous, input), source };
  });
}

export function deleteSource(services, { actor, id }) {
  return writeSource(services, actor, async (transaction) => {
    const source = await getSourceRecord(transaction, id);
    await transaction.db.source.delete({ where: { id } });
    return { verb: 'delete', source };
  });
}

/** Polls a source at once, even if it is paused, and returns it with the outcome. */
export async function checkSource(services, { actor, id }) {
  const source = await getSourceRecord(services, id);
  await recordAudit(services, { actor, action: 'source.check', targetId: id, label: source.name });
  await pollSource(services, source);
  return serializeSource(await getSourceRecord(services, id));
}
