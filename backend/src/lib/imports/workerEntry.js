// The worker thread of fileParsing.js. It parses one file and exits.
import { parentPort, workerData } from 'node:worker_threads';
import { SourceError } from '../sources/sourceError.js';
import { runParser } from './parsers.js';

try {
  // A Buffer arrives as a Uint8Array.
  const result = await runParser({ ...workerData, file: Buffer.from(workerData.file) });
  parentPort.postMessage({ result });
} catch (error) {
  // An error loses its class between threads.
  if (!(error instanceof SourceError)) throw error;
  parentPort.postMessage({ sourceErrorMessage: error.message });
}
