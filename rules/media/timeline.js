function compareItems(first, second) {
  const [firstKey, secondKey] = [first, second].map(({ date, createdAt }) => date + createdAt);
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Sorts media `items` oldest first and adds `dayIndex`, or null if the date has none. */
export function buildTimeline(items, dayIndexesByDate) {
  return items
    .map((item) => ({ ...item, dayIndex: dayIndexesByDate[item.date] ?? null }))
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

/** The path of a photo, or of a clip's first frame, which is null if the clip has none. */
export function getStillPath({ type, path, thumbnailPath }) {
  return type === "photo" ? path : thumbnailPath;
}
