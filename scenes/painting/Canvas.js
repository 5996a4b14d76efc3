import { createList, createRandom, lerp, parsePoints } from "../geometry/index.js";
import { createInstance, mergeInstances } from "./sprites.js";

/** Sprites stay upright when the ground is foreshortened, and shrink by this factor. */
export function getSpriteScale(foreshortening) {
  return lerp(0.38, 1, foreshortening);
}

/**
 * Collects the shapes of one layer in daylight colours. Layers are painted in their own
 * coordinates, with y = 0 where the trail leaves them. `foreshortening` scales the ground's y axis.
 */
export default class Canvas {
  constructor({ layer, foreshortening, shadeDirection }) {
    this.height = layer.height;
    this.depth = layer.depth;
    this.random = createRandom(layer.seed);
    this.trail = layer.trail;
    this.foreshortening = foreshortening;
    this.shadeDirection = shadeDirection;
    this.shapes = [];
  }

  /** Adds a shape that lies on the ground. `style` has a `color` or a `gradient`. */
  addShape(path, style) {
    const transform = this.foreshortening === 1 ? undefined : `scale(1 ${this.foreshortening})`;
    this.shapes.push({ path, depth: this.depth, transform, ...style });
  }

  /** Stands `sprite` at each "x,y,scale" tuple of `placementText`. */
  addSprite(sprite, placementText, style) {
    this.addSprites([sprite], parsePoints(placementText), style);
  }

  /** Stands the sprites in `variants`, in rotation, at each [x, y, scale] of `placements`. */
  addSprites(variants, placements, style) {
    const spriteScale = getSpriteScale(this.foreshortening);
    const instances = placements.map(([x, y, scale = 1], index) =>
      createInstance(variants[index % variants.length], [
        x,
        y * this.foreshortening,
        scale * spriteScale,
      ]),
    );
    this.addInstances(instances, style);
  }

  /** Fills the span from `startX` to `endX` with touching sprites whose origin is their left end. */
  addRow(variants, { startX, endX, y, scale, spriteWidth }) {
    const width = spriteWidth * scale * getSpriteScale(this.foreshortening);
    const placements = createList(Math.floor(Math.abs(endX - startX) / width), (index) => [
      startX + (endX > startX ? index : -index - 1) * width,
      y,
      scale,
    ]);
    this.addSprites(variants, placements);
  }

  /** Stands `sprite` along a sloping line from (x, y), keeping its full width, as for a bridge. */
  addSpan(sprite, { x, y, slope = 0 }) {
    const { foreshortening } = this;
    const scaleY = getSpriteScale(foreshortening);
    this.addInstances([
      { sprite, x, y: y * foreshortening, scaleX: 1, scaleY, slope: slope * foreshortening },
    ]);
  }

  addInstances(instances, style) {
    for (const shape of mergeInstances(instances, this.shadeDirection)) {
      this.shapes.push({ ...shape, depth: this.depth, ...style });
    }
  }
}
