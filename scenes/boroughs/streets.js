import {
  createList,
  drawEach,
  drawLens,
  drawRect,
  drawRepeated,
  parseCurve,
  parsePoints,
} from "../geometry/index.js";
import {
  BENCH,
  BLOSSOM_TREES,
  BUSH,
  createBunting,
  GREEN_TREES,
  LAMP,
  NARROWBOAT,
  SWAN,
} from "../sprites/index.js";
import {
  drawReflections,
  paintFog,
  paintGround,
  paintRipples,
  paintTrail,
  paintWater,
  scatterPlacements,
} from "../terrain/index.js";
import { FOUNTAIN, MARKET_STALLS, PEDESTRIANS } from "./sprites.js";
import { HOUSE_WIDTH, paintTerrace } from "./terrace.js";
import { CLOCK_TOWER } from "./towers.js";

const CANAL_HOUSE_COLORS = ["#dc6848", "#f6c05c", "#4c9ca0", "#f8e2c4", "#b85470"];
const CANAL_HOUSE_SCALE = 1.15;
const CANAL_TOP = 142;

function paintPaving(canvas, crest) {
  paintGround(canvas, { crest, colors: ["#e8c8a4", "#c09c94"] });
  const cobbles = scatterPlacements(canvas, {
    area: "-80,14 470,14 470,136 -80,136",
    count: 300,
    scales: [2, 3.4],
    spriteHeight: 0,
  });
  canvas.addShape(
    drawEach(cobbles, ([x, y, size]) => drawLens(x, y, size, 0.8)),
    { color: "#6c5878", opacity: 0.18 },
  );
  paintTrail(canvas);
}

function paintCanal(canvas) {
  const { random } = canvas;
  const houseWidth = HOUSE_WIDTH * CANAL_HOUSE_SCALE;
  const sources = createList(9, (index) => [252 - (index + 0.5) * houseWidth, CANAL_TOP + 5, 18]);
  const blocks = drawRepeated(80, (index) =>
    drawRect(index * 7 - 84, index % 2 ? 133 : 137.4, 11, 3.2),
  );

  canvas.addShape(drawRect(-90, 130, 570, 14), { color: "#7c6478" });
  canvas.addShape(blocks, { color: "#a48890" });
  canvas.addShape(drawRect(-90, 129, 570, 2.8), { color: "#f4e2c8", material: "roof" });
  paintWater(canvas, drawRect(-90, CANAL_TOP, 570, 90), { top: 80, bottom: 196 });
  CANAL_HOUSE_COLORS.forEach((color, colorIndex) => {
    const matching = sources.filter((_, index) => index % CANAL_HOUSE_COLORS.length === colorIndex);
    canvas.addShape(drawReflections(random, matching, 8), { color, opacity: 0.6 });
  });
  canvas.addShape(
    drawReflections(
      random,
      sources.map(([x, y]) => [x, y + 2, 9]),
    ),
    { color: "#ffd37c", material: "lamplight", opacity: 0.6 },
  );
  canvas.addShape(drawRect(-90, CANAL_TOP, 570, 3), { color: "#101c50", opacity: 0.25 });
  paintRipples(canvas, { top: 148, bottom: 190, count: 24 });
  canvas.addSprite(NARROWBOAT, "322,164,1");
  canvas.addSprite(SWAN, "250,172,1.2 236,176,0.8");
}

export const quay = {
  height: 190,
  depth: 0,
  seed: 71,
  stepCount: 13,
  stepRange: [0.225, 0.975],
  waypoints: "-90,113 -20,113 50,113 140,113 230,112 300,102 334,74 324,44 302,20 298,0",
  paint(canvas) {
    paintPaving(canvas, parseCurve("-90,24 100,22 220,12 280,0 320,0 400,-2 480,0"));
    paintCanal(canvas);
    canvas.addSprites(
      GREEN_TREES,
      createList(12, (index) => [index * 29 - 76, 34 + (index % 3) * 3, 0.95]),
    );
    paintTerrace(canvas, {
      startX: 252,
      endX: -120,
      y: 97,
      scale: CANAL_HOUSE_SCALE,
      wallColors: CANAL_HOUSE_COLORS,
      roofColor: "#464868",
      storeyCounts: [2, 3, 2, 3, 3, 2, 2],
      shopInterval: 3,
    });
    canvas.addSprites(BLOSSOM_TREES, parsePoints("362,34,1 282,76,1.25 388,92,1.6 440,60,1.3"));
    canvas.addSprite(BENCH, "356,116,1.1");
    canvas.addSprite(LAMP, "68,101,1.15 178,101,1.15 350,56,1.05");
    paintFog(canvas);
  },
};

export const market = {
  height: 135,
  depth: 0.06,
  seed: 83,
  stepCount: 13,
  waypoints: "290,114 250,100 190,96 130,94 78,84 52,58 56,28 62,0",
  paint(canvas) {
    paintPaving(canvas, parseCurve("-90,0 0,-2 44,0 84,0 150,12 260,16 480,16"));
    paintTerrace(canvas, {
      startX: 112,
      endX: 500,
      y: 58,
      scale: 0.85,
      wallColors: ["#f4d8a8", "#e08860", "#88a8cc", "#ecb0a8", "#a8c0a0"],
      roofColor: "#b0523e",
      storeyCounts: [1, 2, 1, 1, 2, 1, 2],
      shopInterval: 2,
    });
    canvas.addSprites(
      GREEN_TREES,
      parsePoints("96,52,0.8 -16,60,1 -54,84,1.1 10,118,1.1 420,112,1"),
    );
    canvas.addSprite(CLOCK_TOWER, "20,62,1");
    canvas.addSpan(createBunting(74, 22), { x: 126, y: 78, slope: 0.03 });
    canvas.addSprites(MARKET_STALLS, parsePoints("226,82,0.95 258,84,0.95 292,88,1"));
    canvas.addSprite(FOUNTAIN, "350,92,1.15");
    canvas.addSprites(PEDESTRIANS, parsePoints("150,76,1 158,77,0.8 190,74,1 320,84,1 378,98,1"));
    canvas.addSprite(BUSH, "44,112,1.2 60,120,1");
    canvas.addSprite(LAMP, "108,80,0.95 314,108,1");
    paintFog(canvas);
  },
};
