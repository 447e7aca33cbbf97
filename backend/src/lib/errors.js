// Errors that are safe to send to the client. Any other error becomes a 500 with no detail.

export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export class ValidationError extends ApiError {
  /** `fields` maps a field's dotted path to its message. */
  constructor(fields) {
    const message = Object.entries(fields)
      .map(([name, fieldMessage]) => `${name}: ${fieldMessage}`)
      .join(' ');
    super(400, 'invalid_input', message, fields);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName) {
    super(404, 'not_found', `${resourceName} not found.`);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message, fields) {
    super(409, code, message, fields);
  }
}

/** A conflict that a form shows beside the field `fieldName`. */
export class FieldConflictError extends ConflictError {
  constructor(code, fieldName, message) {
    super(code, message, { [fieldName]: message });
  }
}

export class RateLimitError extends ApiError {
  constructor(retryAfterSeconds) {
    super(429, 'rate_limited', `Too many requests. Retry in ${retryAfterSeconds} seconds.`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export class DatabaseUnavailableError extends ApiError {
  retryAfterSeconds = 5;

  constructor() {
    super(503, 'database_unavailable', 'Sarsarti is unavailable for a moment. Try again shortly.');
  }
}
