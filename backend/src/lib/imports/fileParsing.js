// A large file takes over a second to parse, during which the event loop could serve no request.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SourceError } from '../sources/sourceError.js';
import { runParser } from './parsers.js';

// A file of this size parses faster than a worker starts.
export const MAX_INLINE_BYTES = 8 * 1024;

const WORKER_URL = new URL('workerEntry.js', import.meta.url);
// The default young generation alone would add up to 48 MB to the process.
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 8 };

let queueTail = Promise.resolve();

async function runWorker(workerData) {
  const worker = new Worker(WORKER_URL, { workerData, resourceLimits: RESOURCE_LIMITS });
  // The exit frees the worker's heap before the caller, or the next worker, allocates more.
  const [messageEvent] = await Promise.all([once(worker, 'message'), once(worker, 'exit')]);
  const [{ result, sourceErrorMessage }] = messageEvent;
  if (sourceErrorMessage) throw new SourceError(sourceErrorMessage);
  return result;
}

/** Workers run one at a time, to bound the memory of the process. */
function enqueueWorker(workerData) {
  const run = queueTail.then(() => runWorker(workerData));
  const discardOutcome = () => {};
  queueTail = run.then(discardOutcome, discardOutcome);
  return run;
}

/** Runs the parser of `format` (see parsers.js), in a worker thread unless the file is small. */
export function parseFile(format, file, options) {
  // Merely loading the feed parser's libraries would block the event loop.
  const needsWorker = format === 'feed' || file.length > MAX_INLINE_BYTES;
  const task = { format, file, options };
  return needsWorker ? enqueueWorker(task) : runParser(task);
}
