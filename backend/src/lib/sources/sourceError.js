/** A failure to fetch or read a source. Its message is shown to staff. */
export class SourceError extends Error {}
