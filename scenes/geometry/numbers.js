export function clamp(value, minimum = 0, maximum = 1) {
  return Math.min(maximum, Math.max(minimum, value));
}

export function lerp(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** The position of `value` between `start` and `end`, clamped to the range 0 to 1. */
export function inverseLerp(start, end, value) {
  return clamp((value - start) / (end - start));
}

export function createList(length, createItem) {
  return Array.from({ length }, (_, index) => createItem(index));
}

/** A seeded Park-Miller generator. The returned function gives a number in [minimum, maximum). */
export function createRandom(seed) {
  const modulus = 2147483647;
  let state = (seed * 7919 + 104729) % modulus;
  return (minimum = 0, maximum = 1) => {
    state = (state * 48271) % modulus;
    return lerp(minimum, maximum, state / modulus);
  };
}
