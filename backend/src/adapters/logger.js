import pino from 'pino';

// Database and SMTP error messages can quote a reader's address.
const ADDRESS_PATTERN = /[\w.+-]+@[\w-]+\.[\w.-]+|\+\d{8,15}/g;

function serializeError(error) {
  const stack = String(error?.stack ?? error).replace(ADDRESS_PATTERN, '[address]');
  return { code: error?.code, stack };
}

/** Writes JSON lines to `destination`, which defaults to standard output. */
export function createLogger(destination) {
  return pino({ serializers: { error: serializeError } }, destination);
}
