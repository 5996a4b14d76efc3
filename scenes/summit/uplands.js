import {
  drawEllipse,
  drawLens,
  drawPolygon,
  drawRepeated,
  parseCurve,
  parsePoints,
  roughenPoints,
} from "../geometry/index.js";
import { createFade } from "../painting/gradients.js";
import {
  CANOE,
  createCottage,
  createFence,
  LAMP,
  LARCHES,
  PINES,
  ROCK,
  SHEEP,
  WINDOW_GLOW,
} from "../sprites/index.js";
import {
  paintFlowers,
  paintFog,
  paintForest,
  paintGrass,
  paintGround,
  paintRipples,
  paintTrail,
  paintWater,
  scatterPlacements,
} from "../terrain/index.js";
import { JETTY, STANDING_STONE } from "./sprites.js";

const HUT = createCottage({ wallColor: "#b4583c", roofColor: "#484462" });

function paintLake(canvas) {
  const { random } = canvas;
  const shore = parseCurve(
    "490,24 400,25 320,26 230,29 164,38 112,50 88,64 112,80 152,94 178,116 214,140 260,260",
  );
  const lake = drawPolygon([...shore, [490, 260]]);
  const peakReflection = roughenPoints(
    parsePoints("150,24 204,66 226,72 272,128 316,78 340,82 400,24"),
    random,
  );
  const treeReflections = drawRepeated(70, (index) =>
    drawLens(172 + index * 4.4, 26, random(9, 21), 2.6, Math.PI / 2),
  );

  canvas.addShape(lake, { color: "#efe4bc", material: "ground", strokeWidth: 5 });
  paintWater(canvas, lake, { top: 20, bottom: 160 });
  canvas.addShape(drawPolygon(peakReflection), {
    gradient: createFade(30, 128, [0.04, 0.5]),
    clipPath: lake,
  });
  canvas.addShape(treeReflections, { color: "#1c6a70", opacity: 0.38, clipPath: lake });
  paintRipples(canvas, { left: 100, top: 42, bottom: 145, count: 54, clipPath: lake });
  canvas.addShape(drawEllipse(352, 80, 27, 5.4), { color: "#efe4bc", material: "ground" });
  canvas.addShape(drawEllipse(352, 78, 23, 5), { color: "#74b064", material: "ground" });
}

export const tarn = {
  height: 130,
  depth: 0.1,
  seed: 31,
  stepCount: 11,
  waypoints: "110,112 68,98 40,76 46,50 84,32 130,19 146,0",
  paint(canvas) {
    paintGround(canvas, {
      crest: parseCurve("-90,-2 0,-9 70,-5 130,0 164,0 260,6 400,-2 480,0"),
      colors: ["#bcd46c", "#58a062"],
    });
    paintLake(canvas);
    paintTrail(canvas);
    paintForest(canvas, PINES, {
      area: "166,12 470,4 470,23 230,26 166,32",
      count: 130,
      scales: [0.36, 0.62],
      rowCount: 2,
    });
    paintForest(canvas, PINES, {
      area: "-80,-4 104,0 20,40 0,110 -80,110",
      count: 80,
      scales: [0.42, 0.7],
      rowCount: 2,
    });
    paintGrass(canvas, {
      area: "84,70 160,92 172,124 150,120 130,94",
      count: 70,
      color: "#3c8458",
    });
    paintFlowers(canvas, { centers: "40,108 74,60", color: "#fffbea", size: 1.7 });
    canvas.addSprites(
      [...PINES.slice(0, 2), ...LARCHES],
      parsePoints("342,78,0.55 364,79,0.5 353,81,0.75"),
    );
    canvas.addSprite(JETTY, "128,88,1");
    canvas.addSprite(CANOE, "232,88,0.95");
    canvas.addSprite(ROCK, "172,116,0.7 184,124,0.4 150,42,0.45");
    canvas.addSprite(LAMP, "20,72,0.9");
    paintFog(canvas);
  },
};

export const pasture = {
  height: 105,
  depth: 0.14,
  seed: 43,
  stepCount: 13,
  waypoints: "136,88 94,74 102,55 170,50 240,52 290,40 296,18 280,0",
  paint(canvas) {
    paintGround(canvas, {
      crest: parseCurve("-90,-8 0,-14 60,-4 130,12 200,8 262,0 298,0 345,-6 400,2 480,-6"),
      colors: ["#ead07c", "#84ac64"],
    });
    paintTrail(canvas);
    paintFlowers(canvas, { centers: "220,76 320,66 180,70 60,60", color: "#c080c4", size: 1.7 });
    canvas.addSprites(
      [ROCK],
      scatterPlacements(canvas, {
        area: "60,20 400,10 400,90 60,90",
        count: 20,
        scales: [0.2, 0.5],
        spriteHeight: 10,
      }),
    );
    paintForest(canvas, PINES, {
      area: "-80,-8 30,-8 84,14 50,70 -80,80",
      count: 56,
      scales: [0.38, 0.62],
      rowCount: 2,
    });
    canvas.addSprite(
      STANDING_STONE,
      "170,27,0.7 186,24,0.8 203,27,0.7 158,34,0.85 214,35,0.9 186,38,1",
    );
    canvas.addSprites(
      LARCHES,
      parsePoints("374,16,0.8 390,28,0.9 322,10,0.6 410,14,0.7 440,30,0.8"),
    );
    canvas.addSprite(WINDOW_GLOW, "346,32,1");
    canvas.addSprite(HUT, "346,32,1.15");
    canvas.addSpan(createFence(6), { x: 330, y: 50, slope: -0.08 });
    canvas.addSprite(SHEEP, "262,76,0.65 282,70,-0.6");
    canvas.addSprite(LAMP, "122,42,0.8");
    paintFog(canvas);
  },
};
