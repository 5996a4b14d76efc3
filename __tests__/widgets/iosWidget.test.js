import fs from "node:fs";
import { transformFileSync } from "@babel/core";
import { endChallenge } from "../../store/journey/challengeThunks";
import {
  selectMissions,
  selectTickedMissionIds,
  selectUnshownMisses,
} from "../../store/journey/selectors";
import { setTicks } from "../../store/journey/tickThunks";
import { toastShown } from "../../store/toast/toastSlice";
import { createTestRuntime } from "../../test/testRuntime";
import { appGroup, buildExtensionScript, createExtension } from "../../test/widgetKit";
import { createWidgetSync } from "../../widgets/widgetFollower";
import { widgetHost } from "../../widgets/widgetHost.ios";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireNativeModule: () => ({
    Widget: jest.requireActual("../../test/widgetKit").NativeWidget,
    updateParameters() {},
  }),
}));

const TODAY = "2027-01-12";
const WATER = "Drink three litres of water";
const PHOTO = "Take a progress photo";
const FAMILIES = ["systemSmall", "systemMedium", "systemLarge"];

let script;
beforeAll(() => {
  script = buildExtensionScript();
}, 180_000);

async function launchWithWidget({ environment, ...options } = {}) {
  Object.assign(appGroup, { timeline: [], publishCount: 0 });
  const app = await createTestRuntime({ ...options, services: { widgetHost } });
  const syncWidgets = createWidgetSync(app);
  await syncWidgets();
  const { clock, connection } = app.services;
  const readWidgetTicks = () =>
    connection.getAllAsync("SELECT date FROM ticks WHERE source = 'widget'");
  return {
    app,
    clock,
    syncWidgets,
    readWidgetTicks,
    widget: createExtension(script, clock, environment),
  };
}

describe("drawing", () => {
  test.each(FAMILIES)("%s uses only views that the extension can draw", async (widgetFamily) => {
    const source = fs.readFileSync(
      "node_modules/expo-widgets/ios/Widgets/DynamicView.swift",
      "utf8",
    );
    const { widget } = await launchWithWidget({
      environment: { widgetFamily },
      journey: { missionCount: 12 },
    });

    const { nodes, texts } = widget.renderWidget();

    expect(texts).toEqual(expect.arrayContaining(["Day 9", "of 75", WATER]));
    expect(nodes.filter(({ type }) => !source.includes(`case "${type}"`))).toEqual([]);
  });

  test.each([true, false])("Metro's build with isDev %s needs no Babel helper", (isDev) => {
    const { code } = transformFileSync("widgets/widgetKit/renderMissionsLayout.js", {
      presets: ["babel-preset-expo"],
      caller: { name: "metro", bundler: "metro", platform: "ios", engine: "hermes", isDev },
    });
    const layout = code.slice(code.indexOf("`function("), code.lastIndexOf("`"));
    const generatedNames = layout.match(/\b_\w+(?=\(|\.default)/g);
    expect(generatedNames.filter((name) => !name.startsWith("_jsx"))).toEqual([]);
  });

  test.each(FAMILIES)("paging reaches each of 30 missions in %s", async (widgetFamily) => {
    const missions = Array.from({ length: 30 }, (_, index) => ({
      spokenText: `Task ${index}`,
      kind: "other",
    }));
    const { widget } = await launchWithWidget({
      environment: { widgetFamily },
      journey: { missions },
    });

    const seenTexts = missions.flatMap(() => {
      widget.tapButton("More missions");
      return widget.renderWidget().texts;
    });

    expect(seenTexts).toEqual(expect.arrayContaining(missions.map(({ spokenText }) => spokenText)));
  });

  test("dark mode uses the dark page colour", async () => {
    const { widget } = await launchWithWidget({ environment: { colorScheme: "dark" } });
    expect(JSON.stringify(widget.renderWidget().nodes[0].props.modifiers)).toContain("#0E0E10");
  });

  test("before the first publish it invites a tap", async () => {
    const { widget } = await launchWithWidget();
    appGroup.timeline = [];
    expect(widget.renderWidget().texts).toEqual(["Cairnlight", "Tap to begin."]);
  });

  test("without a challenge it has no buttons", async () => {
    const { widget } = await launchWithWidget({ journey: null });
    expect(widget.renderWidget()).toMatchObject({
      buttons: [],
      texts: ["Your trail awaits", "Tap to begin your 75 days."],
    });
  });

  test("ending the challenge removes the missions", async () => {
    const { app, syncWidgets, widget } = await launchWithWidget();
    await app.dispatch(endChallenge());
    await syncWidgets();
    expect(widget.renderWidget().buttons).toEqual([]);
  });

  test("an unchanged view is not published again", async () => {
    const { app, syncWidgets } = await launchWithWidget();
    app.dispatch(toastShown("Saved"));
    await syncWidgets();
    expect(appGroup.publishCount).toBe(1);
  });
});

describe("midnight", () => {
  test("a done day turns over to Day 10 with the app closed", async () => {
    const { app, clock, syncWidgets, widget } = await launchWithWidget({ now: "2027-01-12T21:00" });
    await app.tickMissions();
    await syncWidgets();

    clock.setTime("2027-01-13T07:00");

    expect(widget.renderWidget().texts.slice(0, 2)).toEqual(["Wed 13 Jan · 0 of 5", "Day 10"]);
  });

  test("an unfinished yesterday is linked to", async () => {
    const { clock, widget } = await launchWithWidget();
    clock.setTime("2027-01-13T00:00");
    expect(widget.renderWidget().url).toBe("cairnlight://trail?date=2027-01-12");
  });

  test("the day after the clocks go forward starts at local midnight", async () => {
    const { clock, widget } = await launchWithWidget({
      now: "2027-03-27T09:00",
      journey: { dayIndex: 3 },
    });
    clock.setTime("2027-03-29T00:30");
    expect(widget.renderWidget().texts).toContain("Day 5");
  });

  test("past the end of the timeline nothing can be ticked", async () => {
    const { clock, widget } = await launchWithWidget();
    clock.setTime("2027-03-01T09:00");
    expect(widget.renderWidget().buttons).toEqual([]);
  });

  test("a tap on a past date does not untick", async () => {
    const { app, clock, syncWidgets, widget } = await launchWithWidget();
    await app.tickMissions();
    await syncWidgets();
    const tapWater = widget.prepareTap(WATER);

    clock.setTime("2027-01-13T00:00:05");
    tapWater();
    await app.resumeAt("2027-01-13T08:00");

    expect(app.select(selectTickedMissionIds, TODAY)).toHaveLength(5);
  });

  test("the last tick at 23:59:50 leaves no miss at 08:00", async () => {
    const { app, clock, widget } = await launchWithWidget();
    await app.tickMissions({ count: 4 });
    clock.setTime("2027-01-12T23:59:50");
    widget.tapButton(PHOTO);

    await app.resumeAt("2027-01-13T08:00");

    expect(app.getTrace()).toMatchObject({ dayIndex: 10, graceUsed: 0 });
    expect(app.select(selectUnshownMisses)).toEqual([]);
  });

  test("a week of taps collected at once closes every day", async () => {
    const { app, clock, widget } = await launchWithWidget({ journey: { policy: "reset" } });
    for (let day = 12; day <= 18; day += 1) {
      clock.setTime(`2027-01-${day}T23:58`);
      app.select(selectMissions).forEach(({ spokenText }) => widget.tapButton(spokenText));
    }

    clock.setTime("2027-01-19T08:00");
    const restartedApp = await app.restartApp();

    expect(restartedApp.getTrace()).toMatchObject({ dayIndex: 16, restartCount: 0 });
  });
});

describe("collection", () => {
  test("a tap shows on the widget before the app opens", async () => {
    const { widget } = await launchWithWidget();
    widget.tapButton(WATER);
    expect(widget.renderWidget().texts).toContain("Tue 12 Jan · 1 of 5");
  });

  test("a tap is stored once over two launches", async () => {
    const { app, readWidgetTicks, widget } = await launchWithWidget();
    widget.tapButton(WATER);
    await (await app.restartApp()).restartApp();
    expect(await readWidgetTicks()).toEqual([{ date: TODAY }]);
  });

  test("a redelivered event does not undo a later untick", async () => {
    const { app, readWidgetTicks, widget } = await launchWithWidget();
    widget.tapButton(WATER);
    await app.resumeAt("2027-01-12T10:00");
    const missionIds = app.select(selectTickedMissionIds, TODAY);
    await app.dispatch(setTicks({ missionIds, date: TODAY, isTicked: false }));

    await app.restartApp();

    expect(missionIds).toHaveLength(1);
    expect(await readWidgetTicks()).toEqual([]);
  });

  test("a second tap on the same day unticks", async () => {
    const { readWidgetTicks, syncWidgets, widget } = await launchWithWidget();
    widget.tapButton(WATER);
    widget.tapButton(WATER);
    await syncWidgets();
    expect(await readWidgetTicks()).toEqual([]);
  });

  test("overlapping collections apply an event once", async () => {
    const { app, syncWidgets, widget } = await launchWithWidget();
    widget.tapButton(WATER);

    await Promise.all([
      syncWidgets(),
      app.resumeAt("2027-01-12T10:00"),
      app.resumeAt("2027-01-12T10:00"),
    ]);

    expect(app.select(selectTickedMissionIds, TODAY)).toHaveLength(1);
    expect(app.services.logError).not.toHaveBeenCalled();
  });

  test("an event outlives a rolled-back write and a redraw on a later date", async () => {
    const { app, clock, readWidgetTicks, syncWidgets, widget } = await launchWithWidget();
    widget.tapButton(WATER);
    clock.setTime("2027-01-15T09:00");
    app.services.connection.writeError = new Error("database or disk is full");
    await syncWidgets();

    app.services.connection.writeError = null;
    await syncWidgets();

    expect(await readWidgetTicks()).toEqual([{ date: TODAY }]);
  });

  test("processed events leave the timeline", async () => {
    const { syncWidgets, widget } = await launchWithWidget();
    widget.tapButton(WATER);
    await syncWidgets();
    expect(await widgetHost.readEvents()).toEqual([]);
  });
});

describe("the contract with native/MissionTimeline.swift", () => {
  const swiftSource = fs.readFileSync("native/MissionTimeline.swift", "utf8");
  const listKeys = (pattern) => [...swiftSource.matchAll(pattern)].map(([, key]) => key);

  test("it uses the storage key of expo-widgets", () => {
    const librarySource = fs.readFileSync(
      "node_modules/expo-widgets/ios/WidgetObject.swift",
      "utf8",
    );
    const [storageKey] = listKeys(/storageKey = (".+")/g);
    expect(librarySource).toContain(storageKey.replace("widgetName", "name"));
  });

  test("every key that it reads is published", async () => {
    await launchWithWidget();
    const [entry] = appGroup.timeline;
    const publishedKeys = [entry, entry.props, entry.props.missions[0]].flatMap(Object.keys);
    expect(publishedKeys).toEqual(expect.arrayContaining(listKeys(/\["(\w+)"\]/g)));
  });

  test("its event has the fields of a tap's event", async () => {
    const { widget } = await launchWithWidget();
    widget.tapButton(WATER);
    const [event] = await widgetHost.readEvents();
    expect(listKeys(/^ +"(\w+)": /gm)).toEqual(Object.keys(event));
  });
});
