import { copyChallengeToDraft } from "../../store/draft/copyChallengeToDraft";
import { draftMissionAdded, selectDraft } from "../../store/draft/draftSlice";
import { selectChallenge, selectMissions } from "../../store/journey/selectors";
import { createTestRuntime } from "../../test/testRuntime";

test("copying a challenge keeps typed missions and adds no duplicate", async () => {
  const app = await createTestRuntime({ journey: { missionCount: 2 } });
  app.dispatch(draftMissionAdded({ spokenText: "Learn Welsh" }));
  app.dispatch(draftMissionAdded({ spokenText: "work out for 45 minutes" }));

  app.dispatch(copyChallengeToDraft(app.select(selectChallenge), app.select(selectMissions)));

  expect(app.select(selectDraft).missions.map(({ spokenText }) => spokenText)).toEqual([
    "Learn Welsh",
    "work out for 45 minutes",
    "Drink three litres of water",
  ]);
});
