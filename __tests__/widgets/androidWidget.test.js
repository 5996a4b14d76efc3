import { AppRegistry } from "react-native";
import {
  selectDateMarks,
  selectTickedMissionIds,
  selectUnshownMisses,
} from "../../store/journey/selectors";
import { setTicks } from "../../store/journey/tickThunks";
import { createTestRuntime } from "../../test/testRuntime";
import { selectShortcutMissions, toLauncherShortcut } from "../../widgets/launcherShortcuts";
import { registerWidgetTask } from "../../widgets/registerWidgetTask.android";
import { widgetHost } from "../../widgets/widgetHost.android";

const mockNativeModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  get AndroidWidget() {
    return mockNativeModule;
  },
}));

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const TODAY = "2027-01-12";
const WATER = "Drink three litres of water";

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

function getDrawnNodes(scheme = "light") {
  return listNodes(mockNativeModule.drawWidgetById.mock.lastCall[0][scheme]);
}

function getDrawnTexts() {
  return getDrawnNodes().flatMap(({ props }) => props.text ?? []);
}

async function addWidget({ size = { width: 320, height: 200 }, ...options } = {}) {
  const app = await createTestRuntime({ ...options, services: { widgetHost } });
  const { clock } = app.services;
  const widgetInfo = { widgetName: "Missions", widgetId: 7, ...size };
  const onTicked = jest.fn();
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  mockNativeModule.getWidgetInfo.mockResolvedValue([widgetInfo]);
  registerWidgetTask({ loadRuntime: async () => app, onTicked });
  const task = registerTask.mock.lastCall[1]();
  const runTask = (widgetAction, data) => task({ ...widgetInfo, widgetAction, ...data });

  /** Taps the drawn mission now, and returns the function that runs the queued task. */
  function queueTap(text) {
    const { props } = getDrawnNodes().find((node) =>
      node.props.accessibilityLabel?.startsWith(text),
    );
    const data = { ...props.clickActionData, clickedAtMs: clock.now().getTime() };
    return () =>
      runTask("WIDGET_CLICK", {
        clickAction: props.clickAction,
        clickActionData: JSON.stringify(data),
      });
  }

  await runTask("WIDGET_ADDED");
  return { app, clock, onTicked, runTask, queueTap, tapMission: (text) => queueTap(text)() };
}

test.each([
  [110, 110],
  [320, 200],
  [320, 400],
])("a %i by %i widget lists every mission", async (width, height) => {
  await addWidget({ size: { width, height }, journey: { missionCount: 11 } });
  expect(getDrawnNodes().filter(({ props }) => props.clickAction === "SET_TICK")).toHaveLength(11);
});

test("each drawing has a light and a dark tree", async () => {
  await addWidget();
  const pageColors = ["light", "dark"].map(
    (scheme) => getDrawnNodes(scheme)[0].props.backgroundColor,
  );
  expect(pageColors).toEqual(["#F6F6F6", "#0E0E10"]);
});

test("without a challenge the widget opens the app", async () => {
  await addWidget({ journey: null });
  expect(getDrawnNodes()[0].props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "cairnlight://" },
  });
});

test("a tap is stored before the redraw", async () => {
  const { tapMission } = await addWidget();
  await tapMission(WATER);
  expect(getDrawnTexts()).toContain("Tue 12 Jan · 1 of 5");
});

test("onTicked runs for a tap but not for an update", async () => {
  const { onTicked, runTask, tapMission } = await addWidget();
  await tapMission(WATER);
  await runTask("WIDGET_UPDATE");
  expect(onTicked).toHaveBeenCalledTimes(1);
});

test("a double tap before the redraw leaves the mission ticked", async () => {
  const { app, clock, queueTap } = await addWidget();
  const runFirstTap = queueTap(WATER);
  clock.setTime("2027-01-12T09:00:01");

  await Promise.all([runFirstTap(), queueTap(WATER)()]);

  expect(app.select(selectTickedMissionIds, TODAY)).toHaveLength(1);
});

test("a task that runs twice does not undo a later untick", async () => {
  const { app, queueTap } = await addWidget();
  const runTap = queueTap(WATER);
  await runTap();
  const missionIds = app.select(selectTickedMissionIds, TODAY);
  await app.dispatch(setTicks({ missionIds, date: TODAY, isTicked: false }));

  await runTap();

  expect(app.select(selectTickedMissionIds, TODAY)).toEqual([]);
});

test("a tap whose write is rolled back is applied by the next update", async () => {
  const { app, runTask, tapMission } = await addWidget();
  app.services.connection.writeError = new Error("database is locked");
  await tapMission(WATER);
  app.services.connection.writeError = null;

  await runTask("WIDGET_UPDATE");

  expect(app.select(selectTickedMissionIds, TODAY)).toHaveLength(1);
  expect(await widgetHost.readEvents()).toEqual([]);
});

test("an update after midnight draws Day 10 with nothing ticked", async () => {
  const { app, clock, runTask } = await addWidget({ now: "2027-01-12T21:00" });
  await app.tickMissions();
  clock.setTime("2027-01-13T07:00");

  await runTask("WIDGET_UPDATE");

  expect(getDrawnTexts().slice(0, 2)).toEqual(["Wed 13 Jan · 0 of 5", "Day 10"]);
});

test("an update does not mark the date as opened", async () => {
  const { app, clock, runTask } = await addWidget();
  clock.setTime("2027-01-13T07:00");
  await runTask("WIDGET_UPDATE");
  expect(app.select(selectDateMarks).opened).not.toContain("2027-01-13");
});

test("a tap on a stale done day redraws without unticking", async () => {
  const { app, clock, runTask, tapMission } = await addWidget();
  await app.tickMissions();
  await runTask("WIDGET_UPDATE");
  clock.setTime("2027-01-13T00:10");

  await tapMission(WATER);

  expect(app.select(selectTickedMissionIds, TODAY)).toHaveLength(5);
  expect(getDrawnTexts()).toContain("Day 10");
});

test("a tap on a drawing from two days ago ticks nothing", async () => {
  const { app, clock, tapMission } = await addWidget();
  clock.setTime("2027-01-14T09:00");
  await tapMission(WATER);
  expect(app.select(selectTickedMissionIds, TODAY)).toEqual([]);
});

test("a tap at 23:58 whose task runs days later closes its day", async () => {
  const { app, clock, queueTap } = await addWidget({
    now: "2027-01-12T23:58",
    journey: { policy: "freeze" },
  });
  await app.tickMissions({ count: 4 });
  const runTap = queueTap("Take a progress photo");
  clock.setTime("2027-01-15T08:00");

  await runTap();
  await app.resumeAt("2027-01-15T08:01");

  expect(app.select(selectUnshownMisses).map(({ date }) => date)).toEqual([
    "2027-01-13",
    "2027-01-14",
  ]);
});

test("the launcher lists three missions that link to the confirmation screen", async () => {
  const app = await createTestRuntime();
  const shortcuts = app.select(selectShortcutMissions).map(toLauncherShortcut);
  expect(shortcuts).toHaveLength(3);
  expect(shortcuts[1]).toMatchObject({
    title: WATER,
    params: { href: `/log?mission=${shortcuts[1].id}` },
  });
});
