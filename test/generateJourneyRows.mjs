import { addDays, listDates } from "../rules/dates.js";
import { CHALLENGE_LENGTH_DAYS } from "../rules/limits.js";

export const SAMPLE_MISSIONS = [
  { spokenText: "Work out for 45 minutes", kind: "workout", target: 45, unit: "min" },
  { spokenText: "Drink three litres of water", kind: "water", target: 3000, unit: "ml" },
  { spokenText: "Read ten pages", kind: "reading", target: 10, unit: "pages" },
  { spokenText: "Eat the way I planned", kind: "diet", target: null, unit: null },
  { spokenText: "Take a progress photo", kind: "photo", target: null, unit: null },
  { spokenText: "Meditate for ten minutes", kind: "mindful", target: 10, unit: "min" },
  { spokenText: "Walk outside for half an hour", kind: "workout", target: 30, unit: "min" },
  { spokenText: "Practise the piano", kind: "other", target: null, unit: null },
  { spokenText: "Write in my journal", kind: "other", target: null, unit: null },
  { spokenText: "No sugar", kind: "diet", target: null, unit: null },
  { spokenText: "Call someone I love", kind: "other", target: null, unit: null },
  { spokenText: "In bed by eleven", kind: "other", target: null, unit: null },
];

function formatUuid(challengeIndex, recordIndex) {
  const prefix = String(challengeIndex).padStart(8, "0");
  return `${prefix}-0000-4000-8000-${String(recordIndex).padStart(12, "0")}`;
}

/**
 * Generates the rows of `challengeCount` consecutive challenges, keyed by table name. The last
 * began `dayIndex - 1` days before `today`. Every date before `today` is fully ticked, except
 * those at `unfinishedDayIndexes` (1-based offsets into the last challenge).
 */
export function generateJourneyRows({
  today,
  dayIndex = 1,
  challengeCount = 1,
  missionCount = 5,
  missions = SAMPLE_MISSIONS.slice(0, missionCount),
  unfinishedDayIndexes = [],
  title = "My seventy-five",
  policy = "grace",
  graceAllowance = 1,
  sceneId = "summit",
  photoSchedule = { weekdays: [], dayIndexes: [] },
}) {
  const tables = { challenges: [], missions: [], ticks: [], dateMarks: [] };

  for (let challengeIndex = 0; challengeIndex < challengeCount; challengeIndex += 1) {
    const laterChallengeCount = challengeCount - 1 - challengeIndex;
    const isCurrent = laterChallengeCount === 0;
    const startDate = addDays(today, 1 - dayIndex - laterChallengeCount * CHALLENGE_LENGTH_DAYS);
    const endedOn = isCurrent ? null : addDays(startDate, CHALLENGE_LENGTH_DAYS);
    const challengeId = formatUuid(challengeIndex, 0);
    const missionRows = missions.map((mission, sortOrder) => ({
      id: formatUuid(challengeIndex, sortOrder + 1),
      challengeId,
      sortOrder,
      healthLinked: false,
      activeFrom: startDate,
      activeUntil: null,
      ...mission,
    }));

    tables.challenges.push({
      id: challengeId,
      title,
      startDate,
      policy,
      graceAllowance,
      sceneId,
      photoSchedule,
      endedOn,
      createdAt: `${startDate}T08:00:00.000Z`,
    });
    tables.missions.push(...missionRows);
    listDates(startDate, addDays(endedOn ?? today, -1)).forEach((date, offset) => {
      tables.dateMarks.push({ challengeId, kind: "opened", date });
      if (isCurrent && unfinishedDayIndexes.includes(offset + 1)) {
        tables.dateMarks.push({ challengeId, kind: "missShown", date: addDays(date, 1) });
        return;
      }
      for (const { id: missionId } of missionRows) {
        tables.ticks.push({
          challengeId,
          date,
          missionId,
          source: "tap",
          at: `${date}T12:00:00.000Z`,
        });
      }
    });
  }
  return tables;
}
