import { toLocalDate } from "../rules/dates";
import { insertRows } from "../storage/rows";
import { commitWrite } from "../store/commitWrite";
import { loadJourney } from "../store/journey/challengeThunks";
import { updateToday } from "../store/journey/todayThunks";
import { generateJourneyRows } from "../test/generateJourneyRows.mjs";

export const SAMPLE_JOURNEYS = [
  { label: "Day 3", options: { dayIndex: 3 } },
  { label: "Day 25", options: { dayIndex: 25, graceAllowance: 3, unfinishedDayIndexes: [11] } },
  { label: "Day 74", options: { dayIndex: 74, graceAllowance: 3, unfinishedDayIndexes: [11, 40] } },
  { label: "Ten years", options: { dayIndex: 50, challengeCount: 49, missionCount: 12 } },
];

/** Replaces all stored challenges with a generated journey. See `generateJourneyRows`. */
export function loadSampleJourney(options) {
  return async (dispatch, getState, { clock }) => {
    const today = toLocalDate(clock.now());
    const tables = generateJourneyRows({ today, ...options });

    async function write(connection) {
      await connection.execAsync("DELETE FROM challenges");
      for (const [table, rows] of Object.entries(tables)) await insertRows(connection, table, rows);
      // The trial starts today by default, so a sample can be ticked without a purchase.
      await connection.runAsync("UPDATE appState SET trialStartDate = ?", [
        options.trialStartDate ?? today,
      ]);
    }

    await dispatch(commitWrite({ write }));
    await dispatch(loadJourney());
    await dispatch(updateToday());
  };
}
