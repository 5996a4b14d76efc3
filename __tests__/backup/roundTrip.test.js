import * as fc from "fast-check";
import { CHUNK_SIZE } from "../../backup/chunks";
import { DATE_MARK_KINDS } from "../../rules/challenge/traceChallenge";
import { POLICIES } from "../../rules/challenge/traceJourney";
import { addDays } from "../../rules/dates";
import { SNAPSHOT_TABLES } from "../../storage/snapshotQueries";
import { loadJourney } from "../../store/journey/challengeThunks";
import { selectMissions } from "../../store/journey/selectors";
import { updateToday } from "../../store/journey/todayThunks";
import {
  addRows,
  dumpJourney,
  exportBytes,
  generateBytes,
  importBytes,
} from "../../test/backupHelpers";
import { createTestRuntime } from "../../test/testRuntime";

const DEVICE_ONLY_TABLES = ["appState", "healthDecisions", "pendingFiles", "processedEvents"];
const INSTANT = "2027-01-12T07:00:00.000Z";

const textArbitrary = fc.string({ unit: "grapheme", minLength: 1, maxLength: 12 });
const historyArbitrary = fc.record({
  journey: fc.record({
    title: textArbitrary,
    dayIndex: fc.integer({ min: 1, max: 80 }),
    challengeCount: fc.integer({ min: 1, max: 3 }),
    missionCount: fc.integer({ min: 1, max: 6 }),
    policy: fc.constantFrom(...POLICIES),
    graceAllowance: fc.integer({ min: 1, max: 5 }),
    unfinishedDayIndexes: fc.array(fc.integer({ min: 1, max: 75 })),
    photoSchedule: fc.record({
      weekdays: fc.subarray([0, 3, 6]),
      dayIndexes: fc.subarray([1, 75]),
    }),
  }),
  entries: fc.array(
    fc.record({
      date: fc.nat(80).map((dayCount) => addDays("2027-01-12", -dayCount)),
      text: textArbitrary,
      value: fc.integer({ min: 1, max: 1e9 }).map((thousandths) => thousandths / 1000),
      source: fc.constantFrom("tap", "widget", "shortcut", "health"),
      kind: fc.constantFrom(...DATE_MARK_KINDS),
      size: fc.constantFrom(0, 1, 999, CHUNK_SIZE, CHUNK_SIZE + 1),
    }),
    { maxLength: 4 },
  ),
});

/** Adds one row to every child table, with a value in every column. */
async function addEntry(app, id, { date, text, value, source, kind, size }) {
  const missionId = app.select(selectMissions)[0].id;
  const [path, thumbnailPath] = [`media/${id}.mp4`, `media/${id}-thumbnail.jpg`];
  app.services.mediaFiles.bytesByPath.set(path, generateBytes(path, size));
  app.services.mediaFiles.bytesByPath.set(thumbnailPath, generateBytes(thumbnailPath, 50));
  const fieldsByTable = {
    ticks: { missionId, source, at: INSTANT },
    amounts: { missionId, source, at: INSTANT, value, unit: text },
    dateMarks: { kind },
    notes: { text },
    guideAnswers: { questionNo: 1, transcript: text, editedText: `${text}!` },
    media: {
      type: "video",
      path,
      thumbnailPath,
      width: 3,
      height: 4,
      durationSec: 14.9,
      note: text,
    },
    postcards: { template: "milestone", dayIndex: 25 },
  };
  for (const [table, fields] of Object.entries(fieldsByTable)) {
    await addRows(app, table, [{ id, date, createdAt: INSTANT, ...fields }]);
  }
}

function removeHealthDetails(dump) {
  return {
    ...dump,
    amounts: dump.amounts.filter(({ source }) => source !== "health"),
    ticks: dump.ticks.map((tick) => (tick.source === "health" ? { ...tick, source: "tap" } : tick)),
  };
}

test("export, wipe and import gives an equal journey, health details aside", async () => {
  const property = fc.asyncProperty(historyArbitrary, async ({ journey, entries }) => {
    const source = await createTestRuntime({ journey });
    for (const [index, entry] of entries.entries()) await addEntry(source, `id-${index}`, entry);
    await source.dispatch(loadJourney());
    await source.dispatch(updateToday());
    const target = await createTestRuntime({ journey: null });

    await importBytes(target, await exportBytes(source));

    expect(await dumpJourney(target)).toEqual(removeHealthDetails(await dumpJourney(source)));
    expect(target.getTrace()).toEqual(source.getTrace());
  });
  await fc.assert(property, { numRuns: 30 });
});

test("every table is either in the snapshot or listed as device-only", async () => {
  const { services } = await createTestRuntime({ journey: null });
  const rows = await services.connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  expect(rows.map(({ name }) => name).sort()).toEqual(
    ["challenges", ...SNAPSHOT_TABLES, ...DEVICE_ONLY_TABLES].sort(),
  );
});
