/** Returns the `corrections` argument of the BS conversions: month lengths by confirmed year. */
export async function loadBsCorrections({ db }) {
  const years = await db.bsYear.findMany({ orderBy: { year: 'asc' } });
  return Object.fromEntries(years.map(({ year, monthLengths }) => [year, monthLengths]));
}
