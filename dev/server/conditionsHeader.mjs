// Holds { delayMs, isFailing, weather } as JSON. Each request carries its own conditions, so one
// client's dev settings do not affect another client of the same stand-in.
export const CONDITIONS_HEADER = "x-stand-in-conditions";
