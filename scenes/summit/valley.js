import { drawArea, drawLens, drawRepeated, parseCurve, parsePoints } from "../geometry/index.js";
import {
  BUSH,
  createFence,
  DEER,
  GOLD_TREES,
  LAMP,
  LARCHES,
  PINES,
  ROCK,
  SHEEP,
  TALL_PINE,
} from "../sprites/index.js";
import {
  paintFlowers,
  paintFog,
  paintForest,
  paintGrass,
  paintGround,
  paintTrail,
} from "../terrain/index.js";
import { CAMPFIRE, FERN, LUPIN, SIGNPOST, TENT } from "./sprites.js";

function paintForeground(canvas) {
  const { random, height } = canvas;
  const bank = drawArea(
    parseCurve("-90,150 0,160 90,176 200,182 300,174 400,156 480,150"),
    height + 40,
  );
  const blades = drawRepeated(170, () => {
    const x = random(-80, 470);
    const length = 10 + 26 * Math.min(1, Math.abs(x - 195) / 195) ** 2;
    return drawLens(x, height + 3, length * random(0.5, 1), random(0.8, 1.8), random(-2, -1.15));
  });
  canvas.addShape(bank, { color: "#2f7c58", material: "ground" });
  canvas.addSprite(TALL_PINE, "440,186,4.2 388,194,5.2 350,192,2.7 -50,190,3.8");
  canvas.addSprite(FERN, "6,188,1.5 58,194,1.15 128,198,0.9 286,196,1 326,196,1.25");
  canvas.addSprite(
    LUPIN,
    "22,192,1.3 36,196,1.15 80,196,1.05 93,197,0.85 258,198,0.8 272,196,1 308,196,1.2 -20,192,1.2",
  );
  canvas.addShape(blades, { color: "#123c44", material: "foliage" });
}

export const meadow = {
  height: 190,
  depth: 0,
  seed: 11,
  stepCount: 13,
  stepRange: [0.235, 0.975],
  waypoints: "-90,124 -20,120 40,114 130,112 215,106 285,88 300,60 262,36 226,20 214,0",
  paint(canvas) {
    paintGround(canvas, {
      crest: parseCurve("-90,10 0,-6 70,-12 140,-6 198,0 232,0 300,9 380,4 480,-8"),
      colors: ["#d8dc6c", "#5aa458"],
    });
    paintGround(canvas, {
      crest: parseCurve("-90,70 10,78 110,92 220,116 320,112 400,92 480,86"),
      colors: ["#aed064", "#3c8c58"],
    });
    paintTrail(canvas);
    paintGrass(canvas, { area: "-80,10 470,20 470,170 -80,170", count: 90, color: "#4c9450" });
    paintFlowers(canvas, { centers: "110,84 206,78 96,148 10,140 160,6 340,40", color: "#fffbea" });
    paintFlowers(canvas, { centers: "236,66 176,146 300,132 -30,90 250,156", color: "#ffd04e" });
    paintFlowers(canvas, { centers: "40,80 224,140 130,160", color: "#f4888c" });
    canvas.addSpan(createFence(9), { x: 104, y: 26, slope: 0.1 });
    canvas.addSprite(SHEEP, "166,48,-0.95 124,52,1.15 150,72,1.3 196,62,-1.1 170,76,-0.75");
    canvas.addSprite(BUSH, "96,28,1.2 200,38,0.9 330,18,1.2 346,22,0.9");
    canvas.addSprites(GOLD_TREES, parsePoints("70,34,1.15 -40,50,1.4"));
    canvas.addSprites(GOLD_TREES, parsePoints("24,60,1.9"));
    canvas.addSprite(ROCK, "212,148,1.1 228,152,0.6 326,108,0.7");
    canvas.addSpan(createFence(10), { x: -84, y: 106, slope: -0.06 });
    canvas.addSprite(SIGNPOST, "62,98,1");
    canvas.addSprite(LAMP, "106,98,1.1 322,70,1.05");
    paintFog(canvas);
    paintForeground(canvas);
  },
};

export const pinewood = {
  height: 130,
  depth: 0.05,
  seed: 23,
  stepCount: 13,
  waypoints: "232,108 208,90 150,85 96,77 70,57 86,35 114,18 120,0",
  paint(canvas) {
    paintGround(canvas, {
      crest: parseCurve("-90,-6 0,-12 60,-6 104,0 138,0 200,8 270,20 340,16 400,0 480,-8"),
      colors: ["#9cc864", "#2c785c"],
    });
    paintTrail(canvas);
    paintGrass(canvas, { area: "0,0 260,20 260,120 0,120", count: 50, color: "#2c7454", size: 3 });
    paintFlowers(canvas, { centers: "130,104 176,108 196,70", color: "#b8b0f8", size: 1.9 });
    paintForest(canvas, PINES, {
      area: "-80,-4 60,0 44,60 70,130 -80,130",
      count: 60,
      scales: [0.65, 1.1],
      rowCount: 3,
    });
    canvas.addSprites(LARCHES, parsePoints("222,44,0.9 240,54,1.05"));
    paintForest(canvas, [...PINES, ...PINES, ...PINES, ...LARCHES], {
      area: "250,44 340,34 400,8 470,0 470,146 250,146",
      count: 110,
      scales: [0.75, 1.3],
      rowCount: 4,
    });
    canvas.addSprite(TENT, "156,52,1");
    canvas.addSprite(CAMPFIRE, "194,58,1");
    canvas.addSprite(ROCK, "118,60,0.5 208,64,0.4");
    canvas.addSprite(DEER, "98,113,0.95");
    canvas.addSprite(LAMP, "226,84,0.95 78,22,0.9");
    paintFog(canvas);
  },
};
