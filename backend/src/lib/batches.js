// Prisma compiles a statement synchronously, which for hundreds of rows blocks the event loop.
const BATCH_SIZE = 50;

export function splitIntoBatches(rows) {
  const batches = [];
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    batches.push(rows.slice(start, start + BATCH_SIZE));
  }
  return batches;
}
