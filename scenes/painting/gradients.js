function spaceStops(stops) {
  return stops.map((stop, index) => ({ offset: index / (stops.length - 1), opacity: 1, ...stop }));
}

/** A vertical gradient through evenly spaced `colors`. */
export function createGradient(top, bottom, colors) {
  const stops = spaceStops(colors.map((color) => ({ color })));
  return { type: "linear", top, bottom, stops };
}

/** A vertical gradient of one `color` through evenly spaced `opacities`. */
export function createFade(top, bottom, opacities, color = "#ffffff") {
  const stops = spaceStops(opacities.map((opacity) => ({ color, opacity })));
  return { type: "linear", top, bottom, stops };
}

/** A gradient of one `color` from a shape's centre to its edge. */
export function createRadialFade(color, opacities) {
  return { type: "radial", stops: spaceStops(opacities.map((opacity) => ({ color, opacity }))) };
}
