const DRY_KINDS = ["clearsky", "fair", "partlycloudy", "cloudy", "fog"];

const WET_KINDS = ["light", "", "heavy"].flatMap((intensity) =>
  ["rain", "sleet", "snow"].flatMap((precipitation) =>
    ["", "showers", "andthunder", "showersandthunder"].map(
      (suffix) => intensity + precipitation + suffix,
    ),
  ),
);

/** MET Norway's symbol codes without their time-of-day suffix. It spells two with a double s. */
export const SYMBOL_KINDS = [...DRY_KINDS, ...WET_KINDS].map((kind) =>
  kind.replace(/^light(?=s\w+showersandthunder)/, "lights"),
);
