function compareItems(first, second) {
  const [firstKey, secondKey] = [first, second].map(({ date, createdAt }) => date + createdAt);
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Sorts media `items` oldest first and adds `dayIndex`, which is null outside `days`. */
export function buildTimeline(items, days) {
  const dayIndexesByDate = new Map(days.map(({ date, dayIndex }) => [date, dayIndex]));
  return items
    .map((item) => ({ ...item, dayIndex: dayIndexesByDate.get(item.date) ?? null }))
    .sort(compareItems);
}

/**
 * Returns { thenItem, nowItem }: the items with `thenId` and `nowId`, by default the earliest and
 * the latest up to `today`. Returns null until `timeline` covers two dates.
 */
export function findComparison(timeline, today, { thenId, nowId } = {}) {
  const pastItems = timeline.filter(({ date }) => date <= today);
  if (pastItems.at(0)?.date === pastItems.at(-1)?.date) return null;
  return {
    thenItem: timeline.find(({ id }) => id === thenId) ?? pastItems.at(0),
    nowItem: timeline.find(({ id }) => id === nowId) ?? pastItems.at(-1),
  };
}
