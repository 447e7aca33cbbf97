const sumValues = (values) => values.reduce((total, value) => total + value, 0);

/** Rounds by largest remainder, so that the whole percentages add up to 100 once anyone votes. */
export function computePercentages(voteCounts) {
  const totalVotes = sumValues(voteCounts);
  if (totalVotes === 0) return voteCounts;

  const floors = voteCounts.map((count) => Math.floor((count * 100) / totalVotes));
  const roundedUpIndexes = voteCounts
    .map((count, index) => ({ index, remainder: (count * 100) % totalVotes }))
    .sort((left, right) => right.remainder - left.remainder || left.index - right.index)
    .slice(0, 100 - sumValues(floors))
    .map(({ index }) => index);
  return floors.map((floor, index) => (roundedUpIndexes.includes(index) ? floor + 1 : floor));
}
