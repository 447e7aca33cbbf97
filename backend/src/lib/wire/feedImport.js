// The two ways in which items reach the wire: an uploaded file and a polled source.
import { MAX_FEED_BYTES } from '@sarsarti/rules/schemas/wire.js';
import { recordAudit } from '../audit.js';
import { splitIntoBatches } from '../batches.js';
import { ValidationError } from '../errors.js';
import { parseFile } from '../imports/fileParsing.js';
import { SourceError } from '../sources/sourceError.js';
import { runInTransaction } from '../transaction.js';
import { computeItemHashes, markDuplicates } from './duplicates.js';
import { enqueueImageDownload } from './wireImages.js';

/** Stores the drafts that are not duplicates and returns their count. Call it in a transaction. */
async function storeNewDrafts(services, drafts) {
  const receivedAt = services.clock.now();
  const buildRow = (draft) => {
    const { row, guid, isDuplicate, ...columns } = draft;
    return { ...columns, ...computeItemHashes(draft), receivedAt };
  };
  // Ids ascend and the wire lists them descending, so reversing preserves the feed's order.
  const rows = drafts
    .filter((draft) => !draft.isDuplicate)
    .map(buildRow)
    .reverse();
  const items = [];
  for (const data of splitIntoBatches(rows)) {
    items.push(...(await services.db.wireItem.createManyAndReturn({ data, skipDuplicates: true })));
  }
  for (const item of items.filter(({ imageUrl }) => imageUrl).reverse()) {
    await enqueueImageDownload(services, item);
  }
  return items.length;
}

async function parseUploadedFeed(file, sourceName) {
  try {
    return await parseFile('feed', file, { sourceName });
  } catch (error) {
    throw error instanceof SourceError ? new ValidationError({ file: error.message }) : error;
  }
}

export async function importFeedFile(services, { actor, file, preview, sourceName }) {
  const { drafts, problems } = await parseUploadedFeed(file, sourceName);
  if (drafts.length === 0) {
    throw new ValidationError({ file: problems[0]?.message ?? 'The feed has no items.' });
  }

  const markedDrafts = await markDuplicates(services, drafts);
  if (!preview) {
    await runInTransaction(services, async (transaction) => {
      const storedCount = await storeNewDrafts(transaction, markedDrafts);
      const label = `${drafts[0].sourceName}: ${storedCount} new of ${drafts.length}`;
      await recordAudit(transaction, { actor, action: 'wire.import', label });
    });
  }
  return { items: markedDrafts.map(({ guid, ...item }) => item), problems };
}

export async function pollFeedSource(services, source) {
  const { name: sourceName, category, etag, lastModified } = source;
  const { isNotModified, body, url, contentType, validators } = await services.fetcher.fetchUrl(
    source.url,
    { validators: { etag, lastModified }, maxBytes: MAX_FEED_BYTES },
  );
  if (isNotModified) return {};

  const options = { url, contentType, sourceName, category };
  const { drafts, problems } = await parseFile('feed', body, options);
  if (drafts.length === 0 && problems.length > 0) throw new SourceError(problems[0].message);
  const markedDrafts = await markDuplicates(services, drafts);
  await runInTransaction(services, (transaction) => storeNewDrafts(transaction, markedDrafts));
  return { validators };
}
