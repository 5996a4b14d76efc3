import { findComparison } from "../../rules/media/timeline";
import { readChallenges } from "../../storage/challengeQueries";
import { insertRows } from "../../storage/rows";
import { loadJourney } from "../../store/journey/challengeThunks";
import {
  selectCurrentChallengeId,
  selectMediaRecords,
  selectTimeline,
} from "../../store/media/selectors";
import { createMediaRuntime, readTimeline } from "../../test/mediaRuntime";

const TODAY = "2027-01-12";

async function createTimeline(dates, journey) {
  const app = await createMediaRuntime({ journey });
  for (const date of dates) await app.saveAsset({ date });
  return readTimeline(app);
}

test("media added to an earlier day sorts under that day", async () => {
  const timeline = await createTimeline([TODAY, "2027-01-04", "2027-01-08"]);

  expect(timeline.map(({ dayIndex }) => dayIndex)).toEqual([1, 5, 9]);
});

test("the comparison starts from the earliest media across a reset", async () => {
  const journey = { policy: "reset", unfinishedDayIndexes: [4] };
  const timeline = await createTimeline(["2027-01-05", "2027-01-08", TODAY], journey);

  expect(findComparison(timeline, TODAY)).toMatchObject({
    thenItem: { date: "2027-01-05", dayIndex: 2 },
    nowItem: { date: TODAY, dayIndex: 5 },
  });
});

test("there is no comparison within one date", async () => {
  expect(findComparison(await createTimeline([TODAY, TODAY]), TODAY)).toBeNull();
});

test("media saved under a wrong future date is not the latest", async () => {
  const timeline = await createTimeline(["2027-01-04", TODAY, "2029-01-12"]);

  expect(findComparison(timeline, TODAY).nowItem.date).toBe(TODAY);
});

test("a chosen item that no longer exists falls back to the default", async () => {
  const timeline = await createTimeline(["2027-01-04", "2027-01-08", TODAY]);

  const comparison = findComparison(timeline, TODAY, { thenId: timeline[1].id, nowId: "deleted" });

  expect(comparison).toEqual({ thenItem: timeline[1], nowItem: timeline[2] });
});

test("an earlier challenge's media has that challenge's day numbers", async () => {
  const app = await createMediaRuntime({ journey: { challengeCount: 2 } });
  const [, { id: challengeId, startDate, createdAt }] = await readChallenges(
    app.services.connection,
  );
  const item = {
    id: "a",
    challengeId,
    date: startDate,
    type: "photo",
    path: "media/a.jpg",
    createdAt,
  };
  await insertRows(app.services.connection, "media", [item]);

  expect(await readTimeline(app, challengeId)).toMatchObject([{ id: "a", dayIndex: 1 }]);
});

test("finishing a day keeps the timeline's reference", async () => {
  const app = await createMediaRuntime();
  await app.saveAsset();
  const timeline = await readTimeline(app);

  await app.tickMissions();

  expect(app.select(selectTimeline, app.select(selectCurrentChallengeId))).toBe(timeline);
});

test("reloading the journey invalidates the cached media", async () => {
  const app = await createMediaRuntime();
  await readTimeline(app);

  await app.dispatch(loadJourney());

  expect(app.select(selectMediaRecords, app.select(selectCurrentChallengeId)).status).toBe(
    "loading",
  );
});
