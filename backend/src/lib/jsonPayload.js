import { gzipSync } from 'node:zlib';

// Higher levels cost several times the CPU for a few per cent of the size.
const GZIP_LEVEL = 3;

/** A serialized JSON response that is compressed at most once, however often it is sent. */
export class JsonPayload {
  #gzipBuffer;

  constructor(buffer) {
    this.buffer = buffer;
  }

  get gzipBuffer() {
    this.#gzipBuffer ??= gzipSync(this.buffer, { level: GZIP_LEVEL });
    return this.#gzipBuffer;
  }
}
