// A postcard is designed on this grid and multiplied by `scale` to reach any width.
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 504;
export const CARD_MARGIN = 12;
export const PAINTING_WIDTH = CARD_WIDTH - 2 * CARD_MARGIN;
export const PAINTING_HEIGHT = 388;

export const EXPORT_WIDTH_PIXELS = 1440;
