import {
  getLandmarkAt,
  getLandmarks,
  getNextLandmark,
  getSceneName,
  SCENE_IDS,
} from "../../scenes/catalog";
import { createList, getDistance, parsePoints } from "../../scenes/geometry";
import { getMapFrame, getStillFrame, getTodayFrame } from "../../scenes/layout/cameras";
import { findNearestDayIndex, isOverTerrain, projectPoint } from "../../scenes/layout/frame";
import { listMapLabels } from "../../scenes/layout/mapLabels";
import { getScene } from "../../scenes/registry";

const PANEL_OVERLAP = 20;
const PHONES = [
  { width: 390, height: 372, topInset: 0 },
  { width: 390, height: 372, topInset: 47 },
  { width: 430, height: 411, topInset: 59 },
  { width: 375, height: 294, topInset: 20 },
  { width: 320, height: 286, topInset: 20 },
];
const MAP_SIZES = [
  { width: 390, height: 710, headingHeight: 65 },
  { width: 320, height: 443, headingHeight: 85 },
  { width: 480, height: 1020, headingHeight: 89 },
];
const DAY_INDEXES = createList(75, (index) => index + 1);

describe.each(SCENE_IDS)("%s", (sceneId) => {
  const scene = getScene(sceneId);
  const mapFrame = getMapFrame(scene, MAP_SIZES[0]);
  const getTextBox = ({ topInset }) => ({ right: 244, bottom: topInset + 76 });
  const getFrame = (phone, dayIndex) =>
    getTodayFrame(scene, { ...phone, dayIndex, textBox: getTextBox(phone) });

  test("has 75 steps", () => {
    expect(scene.steps).toHaveLength(75);
  });

  test("no two steps on the map are closer than 10 px", () => {
    const points = mapFrame.steps.map(({ x, y }) => [x, y]);
    const distances = points.flatMap((point, index) =>
      points.slice(0, index).map((other) => getDistance(point, other)),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(10);
  });

  test.each(MAP_SIZES)("the map shows every step between heading and panel on %j", (size) => {
    const isVisible = ({ y }) => y > size.headingHeight && y < size.height - PANEL_OVERLAP - 8;
    expect(getMapFrame(scene, size).steps.filter((step) => !isVisible(step))).toEqual([]);
  });

  test("the map names the next landmark and the milestones", () => {
    const dayIndexes = listMapLabels(mapFrame, 1).map(({ dayIndex }) => dayIndex);
    expect(dayIndexes).toEqual([getNextLandmark(sceneId, 1).dayIndex, 25, 50, 75]);
  });

  test("the map never names a landmark twice", () => {
    const hasDuplicateName = (dayIndex) => {
      const names = listMapLabels(mapFrame, dayIndex).map(({ name }) => name);
      return new Set(names).size < names.length;
    };
    expect(DAY_INDEXES.filter(hasDuplicateName)).toEqual([]);
  });

  test("a tap beside a step picks that step", () => {
    expect(mapFrame.steps.map(({ x, y }) => findNearestDayIndex(mapFrame, [x + 3, y - 3]))).toEqual(
      DAY_INDEXES,
    );
  });

  test("a tap on open sky picks no step", () => {
    expect(findNearestDayIndex(mapFrame, [20, 20])).toBeNull();
  });

  test("the next landmark is never more than 8 days away", () => {
    const distances = DAY_INDEXES.slice(0, -1).map(
      (dayIndex) => getNextLandmark(sceneId, dayIndex).dayIndex - dayIndex,
    );
    expect(Math.max(...distances)).toBeLessThanOrEqual(8);
  });

  test("the trail begins and ends at a landmark", () => {
    expect([getLandmarkAt(sceneId, 1).dayIndex, getLandmarks(sceneId).at(-1).dayIndex]).toEqual([
      1, 75,
    ]);
  });

  test.each(PHONES)("Today shows the walker before and after each day closes on %j", (phone) => {
    const isVisible = ({ x, y, walkerScale }) =>
      x > 14 &&
      x < phone.width - 14 &&
      y - 38 * walkerScale > getTextBox(phone).bottom &&
      y < phone.height - PANEL_OVERLAP - 8;
    const hiddenDayIndexes = DAY_INDEXES.filter(
      (dayIndex) =>
        !getFrame(phone, dayIndex)
          .steps.slice(dayIndex - 1, dayIndex + 1)
          .every(isVisible),
    );
    expect(hiddenDayIndexes).toEqual([]);
  });

  test.each(PHONES)("the horizon is at least 40%% down Today on %j", (phone) => {
    const horizons = DAY_INDEXES.map((dayIndex) => getFrame(phone, dayIndex).horizonY);
    expect(Math.min(...horizons)).toBeGreaterThanOrEqual(0.4 * phone.height);
  });

  test.each(PHONES.slice(0, 3))("no land rises into the heading on %j", (phone) => {
    expect(
      DAY_INDEXES.filter((dayIndex) => isOverTerrain(getFrame(phone, dayIndex), getTextBox(phone))),
    ).toEqual([]);
  });

  test("the trail joins up between folded layers on every day", () => {
    for (const dayIndex of DAY_INDEXES) {
      const { placements } = getFrame(PHONES[1], dayIndex);
      const gaps = placements.slice(1).map((far, index) => {
        const exit = parsePoints(placements[index].layer.waypoints).at(-1);
        return getDistance(
          projectPoint(placements[index], exit),
          projectPoint(far, [exit[0], far.layer.height]),
        );
      });
      expect(Math.max(...gaps)).toBeLessThan(0.01);
    }
  });

  test.each([0, 0.2, 0.58])(
    "a postcard with %d of its height covered shows every step",
    (share) => {
      const [width, height] = [336, 388];
      const topInset = share * height;
      const { steps } = getStillFrame(scene, { width, height, hasTrail: true, topInset });
      expect(steps.filter(({ x, y }) => x < 0 || x > width || y < topInset || y > height)).toEqual(
        [],
      );
    },
  );
});

test("the map leaves out a name that would cover the walker", () => {
  const labels = listMapLabels(getMapFrame(getScene("boroughs"), MAP_SIZES[0]), 47);
  expect(labels.map(({ name }) => name)).not.toContain("Park Gate");
});

test.each(["desert", "constructor", undefined])("the unknown scene %s is the summit", (sceneId) => {
  expect([getScene(sceneId).id, getSceneName(sceneId)]).toEqual(["summit", "Mountain summit"]);
});
