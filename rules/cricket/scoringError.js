/** An event that the laws of cricket do not allow. The message is written for the scorer. */
export class ScoringError extends Error {}

export function assertRule(condition, message) {
  if (!condition) throw new ScoringError(message);
}
