import { parsePoints } from "../geometry/index.js";
import {
  createFence,
  CYPRESS,
  GREEN_TREES,
  GULL,
  LAMP,
  ROCK,
  SAILBOAT,
  SEAL,
  SHEEP,
} from "../sprites/index.js";
import { paintFlowers, paintFog, paintGrass, paintRipples, paintTrail } from "../terrain/index.js";
import { paintField, paintHeadland, paintFoam } from "./headland.js";
import { WINDMILL } from "./sprites.js";

export const downs = {
  height: 130,
  depth: 0.08,
  seed: 139,
  stepCount: 13,
  waypoints: "112,106 138,82 200,66 256,53 266,34 226,22 192,14 182,0",
  paint(canvas) {
    paintRipples(canvas, { left: 240, top: 0, bottom: 140, count: 36 });
    paintHeadland(canvas, {
      crest: "-90,-2 0,-8 90,-5 164,0 204,0 270,10 312,24 324,40",
      lip: "324,40 300,62 244,78 190,92 156,116 140,150 100,290",
      drops: "130,10 190,36 324,46",
      colors: ["#bcd86c", "#449864"],
    });
    paintField(canvas, { corners: "-84,4 150,8 128,38 -84,40", colors: ["#f6d468", "#dcac48"] });
    paintTrail(canvas);
    paintGrass(canvas, {
      area: "-80,50 290,30 140,100 -80,120",
      count: 60,
      color: "#38845c",
      size: 3,
    });
    paintFlowers(canvas, { centers: "50,70 190,42 60,108", color: "#fff6d0", size: 1.8 });
    paintFlowers(canvas, { centers: "286,40 130,56", color: "#f8a0b8", size: 1.7 });
    canvas.addSprite(SHEEP, "96,68,0.95 132,58,-0.8 62,90,1 172,46,0.8");
    canvas.addSprites(GREEN_TREES, parsePoints("10,84,0.9 -34,96,1"));
    paintFoam(canvas, parsePoints("336,104 350,106 366,106"));
    canvas.addSprite(ROCK, "346,105,1.3 366,107,0.8");
    canvas.addSprite(SEAL, "346,97,0.95");
    canvas.addSprite(LAMP, "288,36,0.9");
    paintFog(canvas);
  },
};

export const millCliffs = {
  height: 110,
  depth: 0.13,
  seed: 149,
  stepCount: 12,
  waypoints: "166,93 120,83 96,65 120,47 180,42 226,32 230,14 222,0",
  paint(canvas) {
    paintRipples(canvas, { left: 260, top: 0, bottom: 110, count: 36 });
    paintHeadland(canvas, {
      crest: "-90,-4 0,-10 100,-4 200,0 240,0 270,8 284,22",
      lip: "284,22 266,42 230,56 208,78 210,110 200,270",
      drops: "200,26 236,44 284,52",
      colors: ["#dcdc74", "#54a068"],
    });
    paintField(canvas, { corners: "-84,0 198,6 178,26 -84,34", colors: ["#c4ace4", "#8c6cc8"] });
    paintTrail(canvas);
    paintFlowers(canvas, { centers: "60,88 20,76 170,72", color: "#f47c5c", size: 1.8 });
    canvas.addSprite(CYPRESS, "6,54,0.7 -6,60,0.55 -50,40,0.7");
    canvas.addSprite(WINDMILL, "44,62,1.1");
    canvas.addSpan(createFence(5, "#fff6e4"), { x: 14, y: 78, slope: 0.08 });
    canvas.addSprite(SAILBOAT, "356,76,0.6");
    canvas.addSprite(GULL, "304,44,0.8 322,34,0.6");
    canvas.addSprite(LAMP, "252,32,0.8");
    paintFog(canvas);
  },
};
