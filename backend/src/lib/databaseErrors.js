// Classifies database errors. Prisma wraps some of pg's errors and not others.

const TEMPORARY_ADAPTER_KINDS = ['DatabaseNotReachable', 'ConnectionClosed', 'SocketTimeout'];

const TEMPORARY_CODE_PATTERNS = [
  // SQLSTATE classes: connection exception, transaction rollback, insufficient resources and
  // operator intervention.
  /^(08|40|53|57)\w{3}$/,
  // Prisma: a transaction that timed out.
  /^P2028$/,
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/,
];

// pg gives these errors no code of their own. The last is a missing Unix socket.
const TEMPORARY_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect|connect ENOENT)/m;

export function isTemporaryDatabaseError(error) {
  const cause = error.meta?.driverAdapterError?.cause ?? error.cause;
  return (
    TEMPORARY_ADAPTER_KINDS.includes(cause?.kind) ||
    TEMPORARY_CODE_PATTERNS.some((pattern) => pattern.test(cause?.originalCode ?? error.code)) ||
    TEMPORARY_MESSAGE_PATTERN.test(error.message)
  );
}

export const isUniqueViolation = (error) => error.code === 'P2002';
export const isMissingRecord = (error) => error.code === 'P2025';
