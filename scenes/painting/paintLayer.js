import { createCache } from "./cache.js";
import Canvas from "./Canvas.js";

// Enough for Today, the map and the three thumbnails at six layers each.
const getCachedShapes = createCache(36);

/** The daylight shapes of a layer from `createScene`. They depend on neither hour nor weather. */
export function paintLayer(layer, foreshortening, shadeDirection) {
  return getCachedShapes(`${layer.id} ${foreshortening} ${shadeDirection}`, () => {
    const canvas = new Canvas({ layer, foreshortening, shadeDirection });
    layer.paint(canvas);
    return canvas.shapes;
  });
}
