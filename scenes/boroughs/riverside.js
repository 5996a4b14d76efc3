import {
  drawBand,
  drawEllipse,
  drawLine,
  offsetPoints,
  parseCurve,
  parsePoints,
} from "../geometry/index.js";
import {
  BENCH,
  BLOSSOM_TREES,
  BUSH,
  createFence,
  FISHING_BOAT,
  GOLD_TREES,
  GREEN_TREES,
  LAMP,
  SAILBOAT,
  SWAN,
} from "../sprites/index.js";
import {
  drawReflections,
  paintFlowers,
  paintFog,
  paintGround,
  paintRipples,
  paintTrail,
  paintWater,
} from "../terrain/index.js";
import { BRIDGE } from "./bridge.js";
import { FERRIS_WHEEL, MARKET_STALLS, PALM_HOUSE, PEDESTRIANS } from "./sprites.js";

function paintRiver(canvas) {
  const farBank = parseCurve("-90,18 20,14 140,18 240,28 300,46 380,58 480,60");
  const nearBank = parseCurve("-90,84 0,86 70,96 112,118 150,160 260,260 480,260");
  const water = drawBand(offsetPoints(farBank, 0, 6), nearBank);
  canvas.addShape(drawBand(farBank, offsetPoints(farBank, 0, 8)), { color: "#a88c8c" });
  paintWater(canvas, water, { top: 6, bottom: 190 });
  paintRipples(canvas, { top: 26, bottom: 160, count: 84, clipPath: water });
  canvas.addShape(drawLine(farBank) + drawLine(nearBank), {
    color: "#f4e4c8",
    material: "roof",
    strokeWidth: 3,
  });
  canvas.addShape(
    drawReflections(
      canvas.random,
      parsePoints("142,122,10 196,100,8 252,88,12 30,28,7 366,70,7"),
      8,
    ),
    {
      color: "#ffd37c",
      material: "lamplight",
      opacity: 0.7,
      clipPath: water,
    },
  );
}

export const river = {
  height: 140,
  depth: 0.1,
  seed: 97,
  stepCount: 12,
  waypoints: "68,120 94,104 160,83 230,61.5 298,40 324,22 322,0",
  paint(canvas) {
    paintGround(canvas, {
      crest: parseCurve("-90,-2 100,0 220,0 330,0 480,-2"),
      colors: ["#a4cc70", "#68a868"],
    });
    paintRiver(canvas);
    canvas.addSprite(BUSH, "-30,12,1 6,9,1.1 60,10,0.9 84,11,1.1 180,15,1");
    canvas.addSprite(SAILBOAT, "52,62,0.85");
    canvas.addSpan(BRIDGE, { x: 92, y: 104, slope: -0.308 });
    paintTrail(canvas);
    canvas.addSprite(FISHING_BOAT, "326,112,-0.8");
    canvas.addSprites(GOLD_TREES, parsePoints("384,40,0.8 420,46,0.7 22,122,0.85 -24,116,0.75"));
    canvas.addSprite(LAMP, "54,112,0.9 354,44,0.85 30,12,0.75");
    paintFog(canvas);
  },
};

export const park = {
  height: 110,
  depth: 0.13,
  seed: 101,
  stepCount: 12,
  waypoints: "300,92 240,85 170,82 126,68 136,45 196,34 250,22 268,0",
  paint(canvas) {
    const pond = drawEllipse(232, 58, 44, 11);
    paintGround(canvas, {
      crest: parseCurve("-90,2 40,-4 150,4 250,0 290,0 400,4 480,0"),
      colors: ["#c8dc74", "#62ac64"],
    });
    canvas.addShape(pond, { color: "#f0e4c0", material: "ground", strokeWidth: 3.4 });
    paintWater(canvas, pond, { top: 40, bottom: 100 });
    paintTrail(canvas);
    paintFlowers(canvas, { centers: "60,82 166,60 200,100", color: "#f47c88", size: 1.9 });
    paintFlowers(canvas, { centers: "96,92 20,76 290,70", color: "#fffbea", size: 1.8 });
    canvas.addSpan(createFence(3, "#3c5060"), { x: 228, y: 6 });
    canvas.addSpan(createFence(3, "#3c5060"), { x: 284, y: 6 });
    canvas.addSprites(
      GREEN_TREES,
      parsePoints(
        "-50,24,0.8 -14,16,0.7 14,22,0.8 124,18,0.65 150,20,0.55 300,22,0.6 420,30,0.8 450,60,0.8",
      ),
    );
    canvas.addSprite(PALM_HOUSE, "68,52,1.05");
    canvas.addSprite(FERRIS_WHEEL, "346,58,1");
    canvas.addSprites(MARKET_STALLS, parsePoints("372,80,0.7 346,78,0.65"));
    canvas.addSprite(SWAN, "222,60,0.9 246,58,-0.8");
    canvas.addSprite(BENCH, "288,46,0.8");
    canvas.addSprites(PEDESTRIANS, parsePoints("316,72,0.8 322,73,0.6"));
    canvas.addSprites(BLOSSOM_TREES, parsePoints("6,86,0.75 -36,72,0.7 108,104,0.6 400,92,0.7"));
    canvas.addSprite(LAMP, "176,70,0.8 286,12,0.75");
    paintFog(canvas);
  },
};
