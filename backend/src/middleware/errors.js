// The one error handler: every failure leaves as { error: { code, message, fields? } }.
import { isTemporaryDatabaseError } from '../lib/databaseErrors.js';
import { ApiError, DatabaseUnavailableError, NotFoundError } from '../lib/errors.js';

export function rejectUnknownRoute() {
  throw new NotFoundError('Route');
}

function toApiError(error, logger) {
  if (error instanceof ApiError) return error;
  // Express reports a missing file or a malformed URL with a 4xx status.
  if (error.status === 404) return new NotFoundError('File');
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, 'bad_request', 'The request is malformed.');
  }
  if (isTemporaryDatabaseError(error)) {
    logger.warn({ error }, 'Database unavailable');
    return new DatabaseUnavailableError();
  }
  logger.error({ error }, 'Request failed');
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message, fields, retryAfterSeconds, responseFields } = toApiError(
      error,
      logger,
    );
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response.setHeader('Cache-Control', 'no-store');
    response
      .status(status)
      .type('json')
      .json({ error: { code, message, fields }, ...responseFields });
  };
}
