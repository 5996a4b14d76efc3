const MISS_STATES = ["forgiven", "frozen", "missed"];

/**
 * Lists the unfinished days that no miss dialog has covered.
 * `shownDates` are the dates on which a dialog was dismissed; those after `today` are ignored.
 */
export function listUnshownMisses(days, shownDates, today) {
  const pastShownDates = shownDates.filter((shownDate) => shownDate <= today);
  const lastShownDate = pastShownDates.sort().at(-1) ?? "";
  return days.filter(({ date, state }) => MISS_STATES.includes(state) && date >= lastShownDate);
}
