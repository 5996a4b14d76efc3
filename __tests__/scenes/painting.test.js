import { SCENE_IDS } from "../../scenes/catalog";
import { MARKERS } from "../../scenes/figures/markers";
import { paintVignette } from "../../scenes/figures/vignette";
import { transformPath } from "../../scenes/geometry";
import { shadeShapes } from "../../scenes/light/materials";
import { getPresetSkyState } from "../../scenes/light/skyState";
import { paintLayer } from "../../scenes/painting/paintLayer";
import { getScene } from "../../scenes/registry";
import { paintClouds } from "../../scenes/sky/clouds";
import { createSkyView, paintSea, paintSky } from "../../scenes/sky/paintSky";
import { SYMBOL_KINDS } from "../../test/symbolKinds";

const LIGHTINGS = ["dawn", "day", "golden", "dusk", "night"];

// The native path parsers throw on malformed data, which a browser only logs.
function listInvalidShapes(shapes) {
  const isColor = (color) => /^#[0-9a-f]{6}$/.test(color);
  const isPaint = (paint) => paint.stops?.every(({ color }) => isColor(color)) ?? isColor(paint);
  const isPath = (path) => path.startsWith("M") && !/[^MLQCAZ\d .-]|[MLQCA] ?([A-Z]|$)/.test(path);
  return shapes.filter(({ path, paint }) => !isPath(path) || !isPaint(paint));
}

function shadeScene(sceneId, palette) {
  const { layers, backdrop } = getScene(sceneId);
  return [...layers, backdrop].flatMap((layer) =>
    shadeShapes([...paintLayer(layer, 1, 1), ...paintLayer(layer, 0.2, -1)], palette),
  );
}

describe.each(SCENE_IDS)("%s", (sceneId) => {
  test.each(["clearsky", "snow", "fog"])("every shape is well formed in %s", (symbolCode) => {
    const shapes = ["day", "night"].flatMap((lighting) =>
      shadeScene(sceneId, getPresetSkyState(lighting, { symbolCode }).palette),
    );
    expect(shapes.length).toBeGreaterThan(500);
    expect(listInvalidShapes(shapes)).toEqual([]);
  });

  test("only the beacon glows until the lamps are on", () => {
    const countGlows = (lighting) =>
      getScene(sceneId)
        .layers.flatMap((layer) =>
          shadeShapes(paintLayer(layer, 1, 1), getPresetSkyState(lighting).palette),
        )
        .filter(({ paint }) => paint.type === "radial").length;
    expect(countGlows("dawn")).toBe(1);
    expect(countGlows("dusk")).toBeGreaterThan(10);
  });
});

test.each(LIGHTINGS)("the %s sky is well formed in every weather", (lighting) => {
  const view = createSkyView(
    { width: 390, height: 372, horizonY: 180 },
    { textBox: { right: 240, bottom: 120 } },
  );
  const shapes = SYMBOL_KINDS.flatMap((symbolCode) =>
    [paintSky, paintClouds, paintSea].flatMap((paint) =>
      paint(getPresetSkyState(lighting, { symbolCode }), view),
    ),
  );
  expect(listInvalidShapes(shapes)).toEqual([]);
});

test.each(["grace", "freeze", "reset", "waiting"])("the %s vignette is well formed", (policy) => {
  expect(listInvalidShapes(paintVignette(policy))).toEqual([]);
});

test("each of the seven step states has its own shape", () => {
  const outlines = Object.values(MARKERS).map((parts) => parts.map(({ path }) => path).join(""));
  expect(new Set(outlines).size).toBe(7);
});

test("transformPath scales, shears and moves a path", () => {
  expect(transformPath("M0 0L10 -4Z", { x: 5, y: 20, scaleX: 2, scaleY: 0.5, slope: 0.1 })).toBe(
    "M5 20 L25 20 Z",
  );
});

test("transformPath rejects relative commands", () => {
  expect(() => transformPath("M0 0l4 4", { x: 0, y: 0, scaleX: 1, scaleY: 1 })).toThrow(RangeError);
});
