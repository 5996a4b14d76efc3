import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { getProgressLabel, getStepLabel } from "../../components/scene/labels";
import { MapPainting, StillPainting, TodayPainting } from "../../components/scene/painted";
import { buildTrail } from "../../rules/challenge/trail";
import { getIdlePose } from "../../scenes/figures/walker";
import { createList } from "../../scenes/geometry";
import { getPresetSkyState } from "../../scenes/light/skyState";

const STORM = getPresetSkyState("night", { symbolCode: "sleetandthunder" });

function createTrail(dayIndex, lastState) {
  return buildTrail(
    createList(dayIndex, (index) => ({
      run: 0,
      dayIndex: index + 1,
      state: index + 1 === dayIndex ? lastState : "done",
    })),
  );
}

function countLayers() {
  return screen.queryAllByTestId("terrain-layer", { includeHiddenElements: true }).length;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a still reports ready once, with all six layers mounted", async () => {
  const layerCounts = [];
  render(
    <StillPainting
      sceneId="coast"
      trail={createTrail(75, "done")}
      skyState={STORM}
      width={336}
      height={388}
      onReady={() => layerCounts.push(countLayers())}
    />,
  );
  await waitFor(() => expect(layerCounts).toEqual([6]));
});

test("Today draws sleet as rain and snow", async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 47 }}>
      <TodayPainting
        sceneId="boroughs"
        trail={createTrail(3, "pending")}
        dayIndex={3}
        skyState={STORM}
        width={390}
        height={372}
        headingWidth={220}
        headingHeight={123}
        isFocused
      />
    </SafeAreaInsetsContext>,
  );
  await waitFor(() => expect(countLayers()).toBe(6));
  expect(screen.getAllByTestId(/^precipitation-/, { includeHiddenElements: true })).toHaveLength(2);
});

test("a step's button reports its day number", async () => {
  const onStepPress = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 47 }}>
      <MapPainting
        sceneId="summit"
        trail={createTrail(3, "pending")}
        skyState={STORM}
        width={390}
        height={600}
        headingHeight={112}
        onStepPress={onStepPress}
      />
    </SafeAreaInsetsContext>,
  );
  await waitFor(() => expect(countLayers()).toBe(6));
  fireEvent.press(screen.getByLabelText("Day 2, done"));
  expect(onStepPress).toHaveBeenCalledWith(2);
});

test.each([
  [28, "pending", "3 days to Mirror Tarn"],
  [29, "done", "1 day to Mirror Tarn"],
  [31, "pending", "At Mirror Tarn"],
  [75, "pending", "At Summit Cairn"],
  [75, "done", "You reached Summit Cairn"],
])("Day %d, %s, is captioned %j", (dayIndex, state, expected) => {
  expect(getProgressLabel("summit", createTrail(dayIndex, state))).toBe(expected);
});

test.each([
  [{ dayIndex: 3, state: "waiting", sideMarks: [] }, "Day 3, waiting"],
  [
    { dayIndex: 31, state: "future", sideMarks: ["missed"] },
    "Day 31, ahead, missed earlier, Mirror Tarn",
  ],
])("the step %j reads %j", (step, expected) => {
  expect(getStepLabel("summit", step)).toBe(expected);
});

test.each([
  [9, "pending", "standing"],
  [9, "waiting", "resting"],
  [75, "forgiven", "arrived"],
])("on Day %d, %s, the walker is %s", (dayIndex, state, expected) => {
  expect(getIdlePose(createTrail(dayIndex, state))).toBe(expected);
});
