import {
  drawLine,
  drawPolygon,
  drawRect,
  drawRepeated,
  drawSegment,
  parseCurve,
  parsePoints,
} from "../geometry/index.js";
import {
  BUSH,
  createBunting,
  createCottage,
  CYPRESS,
  FISHING_BOAT,
  GREEN_TREES,
  GULL,
  LAMP,
  ROCK,
  SAILBOAT,
  WINDOW_GLOW,
} from "../sprites/index.js";
import {
  drawReflections,
  paintFlowers,
  paintFog,
  paintGrass,
  paintGround,
  paintRipples,
  paintTrail,
} from "../terrain/index.js";
import { paintHeadland, paintSurf } from "./headland.js";
import { BEACH_HUTS, PARASOLS } from "./sprites.js";

const HARBOUR_HOUSES = [
  createCottage({ wallColor: "#fff6e4", storeyCount: 2 }),
  createCottage({ wallColor: "#f8c868" }),
  createCottage({ wallColor: "#8cc8d0", roofColor: "#505878", storeyCount: 2 }),
  createCottage({ wallColor: "#f4a08c", storeyCount: 2 }),
];

function paintPier(canvas) {
  canvas.addShape(drawRect(170, 138, 184, 9), { color: "#101c50", opacity: 0.25 });
  canvas.addShape(
    drawRepeated(10, (index) => drawRect(176 + index * 19, 132, 3.6, 14)),
    { color: "#5c4038" },
  );
  canvas.addShape(drawRect(164, 131, 190, 4.4), { color: "#8a5c44" });
  canvas.addShape(drawRect(164, 108, 190, 24), { color: "#eccb98", material: "trail" });
  canvas.addShape(
    drawRepeated(27, (index) => drawSegment(165 + index * 7, 108.6, 165 + index * 7, 131.4)),
    { color: "#a87c58", strokeWidth: 0.6, opacity: 0.6 },
  );
  canvas.addShape(drawReflections(canvas.random, parsePoints("346,150,10 250,150,10")), {
    color: "#ffd37c",
    material: "lamplight",
    opacity: 0.6,
  });
  canvas.addSpan(createBunting(92, 22), { x: 252, y: 109 });
}

export const harbour = {
  height: 190,
  depth: 0,
  seed: 127,
  stepCount: 13,
  stepRange: [0.02, 0.97],
  waypoints: "338,120 260,120 190,120 134,112 112,90 142,69 196,55 212,32 192,15 184,0",
  paint(canvas) {
    paintRipples(canvas, { top: 0, bottom: 190, count: 90 });
    paintHeadland(canvas, {
      crest: "-90,-4 0,-10 90,-6 166,0 204,0 246,14 268,38",
      lip: "268,38 250,62 204,80 176,98 168,132 100,146 10,150 -90,146",
      drops: "0,16 270,15",
      colors: ["#ccdc74", "#68a860"],
    });
    paintTrail(canvas);
    paintPier(canvas);
    paintGrass(canvas, {
      area: "-80,100 110,100 240,20 240,56 150,136 -80,140",
      count: 70,
      color: "#4c9450",
      size: 3.4,
    });
    paintFlowers(canvas, { centers: "50,132 226,40", color: "#f8a0b8", size: 2 });
    canvas.addSprite(CYPRESS, "2,26,1.1 104,22,0.9 90,68,0.8");
    canvas.addSprite(WINDOW_GLOW, "40,70,1.4 130,40,1");
    canvas.addSprites(HARBOUR_HOUSES, parsePoints("32,28,0.95 76,24,0.95 134,42,-1 -36,36,1"));
    canvas.addSprites(HARBOUR_HOUSES.slice(1), parsePoints("-50,84,1.1 8,74,1.05 58,68,1"));
    canvas.addSprites(HARBOUR_HOUSES, parsePoints("24,120,1.15 72,112,-1"));
    canvas.addSprite(BUSH, "162,42,1 50,124,1.1 -8,122,1.3");
    canvas.addSprite(LAMP, "346,110,1.1 250,110,1.1 232,40,1");
    canvas.addSprite(SAILBOAT, "352,52,1.35 430,150,1.1");
    canvas.addSprite(FISHING_BOAT, "222,174,1.15");
    canvas.addSprite(GULL, "296,28,1.2 316,8,0.9 120,176,1.3");
    paintFog(canvas);
  },
};

export const beach = {
  height: 125,
  depth: 0.04,
  seed: 131,
  stepCount: 12,
  waypoints: "198,104 190,82 146,72 96,68 64,52 76,28 108,16 116,0",
  paint(canvas) {
    const shore = parseCurve("150,4 206,18 268,28 300,48 280,76 250,100 246,136 200,190", 5);
    const crest = parseCurve("-90,-4 0,-8 60,-4 100,0 134,0 168,6");
    const duneEdge = parseCurve("168,6 150,24 120,42 70,84 20,100 -90,104");
    paintRipples(canvas, { left: 280, top: 0, bottom: 125, count: 30 });
    paintSurf(canvas, shore.slice(6));
    canvas.addShape(drawPolygon([...shore, [-90, 280], [-90, 4]]), {
      color: "#f6d898",
      material: "ground",
    });
    canvas.addShape(drawLine(shore.slice(4)), {
      color: "#e0bc84",
      material: "ground",
      strokeWidth: 5,
    });
    paintGround(canvas, {
      crest,
      colors: ["#c4d878", "#9cc46c"],
      outline: drawPolygon([...crest, ...duneEdge]),
    });
    paintTrail(canvas);
    paintGrass(canvas, {
      area: "-40,80 110,40 160,20 170,50 150,116 -40,116",
      count: 80,
      color: "#88a458",
    });
    canvas.addSprites(BEACH_HUTS, parsePoints("-28,36,1 -6,34,1 14,30,1 34,26,1 54,21,0.95"));
    canvas.addSprites(PARASOLS, parsePoints("200,52,1 250,50,0.95 226,76,1.05"));
    canvas.addSprites(GREEN_TREES, parsePoints("14,84,0.8 -40,76,0.9"));
    canvas.addSprite(ROCK, "286,40,0.6 296,46,0.4");
    canvas.addSprite(SAILBOAT, "356,66,0.9");
    canvas.addSprite(LAMP, "134,60,0.95");
    paintFog(canvas);
  },
};
