/** Joins the truthy entries of `labels` with a middle dot. */
export const joinLabels = (labels) => labels.filter(Boolean).join(' · ');
