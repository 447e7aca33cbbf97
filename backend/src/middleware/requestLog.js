import morgan from 'morgan';

/**
 * Logs one line per request. It has the route's pattern in place of the URL, and no header or IP
 * address, so tokens, search queries and addresses cannot reach the log.
 */
export function createRequestLogger(logger) {
  const formatLine = (tokens, request, response) =>
    [
      request.method,
      request.route?.path ?? '-',
      tokens.status(request, response) ?? 'aborted',
      `${tokens['response-time'](request, response, 1) ?? '-'} ms`,
    ].join(' ');
  return morgan(formatLine, { stream: { write: (line) => logger.info(line.trimEnd()) } });
}
