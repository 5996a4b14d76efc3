import Papa from "papaparse";
import { exportDaysCsv } from "../../backup/engine";
import { selectMissions } from "../../store/journey/selectors";
import { addRows, exportBytes } from "../../test/backupHelpers";
import { createTestRuntime } from "../../test/testRuntime";

async function exportRows(app) {
  const text = Buffer.from(await exportBytes(app, exportDaysCsv())).toString();
  const { data, errors } = Papa.parse(text, { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return data;
}

async function exportMissionText(spokenText) {
  const missions = [{ spokenText, kind: "other", target: null, unit: null }];
  const [row] = await exportRows(await createTestRuntime({ journey: { dayIndex: 1, missions } }));
  return row.Mission;
}

test("each day has its run, number, state and ticks", async () => {
  const journey = { dayIndex: 4, missionCount: 1, unfinishedDayIndexes: [2, 3] };
  const rows = await exportRows(await createTestRuntime({ journey }));
  expect(rows.map((row) => [row.Date, row.Run, row.Day, row.State, row.Ticked])).toEqual([
    ["2027-01-09", "1", "1", "Done", "Yes"],
    ["2027-01-10", "1", "2", "Forgiven", "No"],
    ["2027-01-11", "1", "3", "Missed", "No"],
    ["2027-01-12", "2", "1", "Open", "No"],
  ]);
});

test("earlier challenges come first", async () => {
  const journey = { dayIndex: 1, missionCount: 2, challengeCount: 2 };
  const dates = (await exportRows(await createTestRuntime({ journey }))).map((row) => row.Date);
  expect(dates).toHaveLength(2 * 76);
  expect(dates).toEqual([...dates].sort());
});

test("the amount excludes health values", async () => {
  const app = await createTestRuntime({ journey: { dayIndex: 1, missionCount: 1 } });
  const missionId = app.select(selectMissions)[0].id;
  const amount = { date: "2027-01-12", missionId, unit: "min", at: "2027-01-12T07:00:00Z" };
  await addRows(app, "amounts", [
    { ...amount, id: "a", value: 0.1, source: "tap" },
    { ...amount, id: "b", value: 0.2, source: "tap" },
    { ...amount, id: "c", value: 42, source: "health" },
  ]);
  expect(await exportRows(app)).toMatchObject([{ Amount: "0.3", Unit: "min" }]);
});

test("a note appears once per day", async () => {
  const app = await createTestRuntime({ journey: { dayIndex: 1, missionCount: 2 } });
  await addRows(app, "notes", [{ date: "2027-01-12", text: "Rain all day" }]);
  expect(await exportRows(app)).toMatchObject([{ Note: "Rain all day" }, { Note: "" }]);
});

test.each(["=SUM(A1:A9)", "+1 page", "-5 kg", "@gym", "=1+1\nsecond line", " =1+1"])(
  "the mission %j is escaped so that it is not a formula",
  async (spokenText) => {
    expect(await exportMissionText(spokenText)).toBe(`'${spokenText}`);
  },
);

test("quotes, commas, line breaks and non-Latin text are preserved", async () => {
  const spokenText = 'Read "Emma", slowly\n読書 📚';
  expect(await exportMissionText(spokenText)).toBe(spokenText);
});
