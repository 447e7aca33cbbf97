const NO_IDS = [];

/** Returns the ids of the authors whom the member has blocked. */
export const useBlockedAuthorIds = () => NO_IDS;

export const blocksSubject = {};
