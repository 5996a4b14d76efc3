import { createList, createRandom, drawDots, drawEach, drawLens } from "../geometry/index.js";

export function paintStars({ starOpacity }, { width, horizonY, textBox }) {
  if (starOpacity === 0) return [];
  const random = createRandom(5);
  const isClearOfText = ([x, y]) => !textBox || x > textBox.right + 4 || y > textBox.bottom + 4;
  const scatterStars = (density) =>
    createList(Math.round((density * width * horizonY) / 1e5), () => [
      random(0, width),
      random(0, horizonY * 0.85),
    ]);
  const milkyWay = createList(Math.round(horizonY * 0.5), () => {
    const position = random();
    return [
      position * width + random(-20, 20),
      horizonY * (0.8 - position * 0.75) + random(-18, 18) + random(-18, 18),
    ];
  });
  const sparkles = drawEach(scatterStars(8).filter(isClearOfText), ([x, y]) => {
    const radius = random(2.6, 4.4);
    return drawLens(x, y, radius, 0.5) + drawLens(x, y, radius, 0.5, Math.PI / 2);
  });
  return [
    {
      path: drawDots([...scatterStars(130), ...milkyWay]),
      paint: "#cfdcff",
      strokeWidth: 0.8,
      opacity: starOpacity * 0.5,
    },
    {
      path: drawDots(scatterStars(34).filter(isClearOfText)),
      paint: "#fff8e4",
      strokeWidth: 1.6,
      opacity: starOpacity,
    },
    { path: sparkles, paint: "#fff8e4", opacity: starOpacity },
  ];
}
