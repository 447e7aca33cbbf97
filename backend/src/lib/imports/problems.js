export const createProblem = ({ row = null, column = null, message }) => ({ row, column, message });

const serializeValues = (item) => JSON.stringify({ ...item, row: null });

/**
 * Drops each item that repeats an earlier one. An item with the same `getKey(item)` as an earlier
 * one but other values becomes a problem.
 */
export function removeDuplicates({ items, problems }, getKey) {
  const itemsByKey = new Map();
  const conflicts = [];
  for (const item of items) {
    const earlierItem = itemsByKey.get(getKey(item));
    if (!earlierItem) {
      itemsByKey.set(getKey(item), item);
    } else if (serializeValues(earlierItem) !== serializeValues(item)) {
      const message = `This repeats row ${earlierItem.row} with different values. Keep one of them.`;
      conflicts.push(createProblem({ row: item.row, message }));
    }
  }
  return { items: [...itemsByKey.values()], problems: [...problems, ...conflicts] };
}
