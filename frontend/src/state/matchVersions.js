// Orders the copies of a match that arrive by socket and by HTTP. Undo lowers a score, so only the
// version tells which copy is newer.

/** Returns `match` with the fields of `update`, unless `update` is missing or older. */
export function overlayUpdate(match, update) {
  return update && update.version >= match.version ? { ...match, ...update } : match;
}

/** Returns the newest copy of a match, given the one known so far (if any) and one just received. */
export function mergeUpdate(known, received) {
  if (received.version === undefined) {
    // A bare { id, scores, status, statusText } outdates the details derived from the old score.
    return { ...known, situation: null, liveSummary: null, ...received };
  }
  return known?.version >= received.version ? known : received;
}
