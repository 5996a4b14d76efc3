// Targets and amounts are stored in a base unit (min, ml, km, pages, steps or a plural noun) and
// displayed in the unit that the mission's text names. `factor` is base units per display unit.
// `increments` are the one-tap amounts, in display units.
const DISPLAY_UNITS = [
  {
    unit: "ml",
    pattern: /(?<![a-z])gal(lon)?s?\b/i,
    singular: "gallon",
    plural: "gallons",
    factor: 3785,
    decimals: 3,
    increments: [0.125, 0.25, 0.5],
  },
  {
    unit: "ml",
    pattern: /(?<![a-z])(oz|ounces?)\b/i,
    singular: "oz",
    plural: "oz",
    factor: 29.57,
    decimals: 1,
    increments: [8, 16, 24],
  },
  {
    unit: "ml",
    pattern: /(?<![a-z])(lit(re|er)s?|ltrs?|l)\b/i,
    singular: "litre",
    plural: "litres",
    factor: 1000,
    decimals: 3,
    increments: [0.25, 0.5, 1],
    usesBaseBelowOne: true,
  },
  { unit: "ml", singular: "ml", plural: "ml", decimals: 0, increments: [250, 500, 750] },
  {
    unit: "min",
    pattern: /^(?!.*\bmin).*(?<![a-z])(hours?|hrs?)\b/i,
    singular: "hour",
    plural: "hours",
    factor: 60,
    increments: [0.25, 0.5, 1],
    usesBaseBelowOne: true,
  },
  { unit: "min", singular: "min", plural: "min", decimals: 1, increments: [5, 15, 45] },
  {
    unit: "km",
    pattern: /(?<![a-z])(miles?|mi)\b/i,
    singular: "mile",
    plural: "miles",
    factor: 1.609344,
    increments: [0.5, 1, 2],
  },
  { unit: "km", singular: "km", plural: "km", increments: [0.5, 1, 2] },
  { unit: "steps", singular: "step", plural: "steps", increments: [500, 1000, 2500] },
];

// Converted targets are rounded when stored, so a sum of exact parts can be this much lower.
const ROUNDING_TOLERANCES = { ml: 0.5, km: 0.005 };
const FLOAT_TOLERANCE = 1e-9;

export const MAX_AMOUNT = 1_000_000;

export function getDisplayUnit({ spokenText, unit }) {
  const plural = unit ?? "";
  return {
    singular: plural.replace(/(?<=ss|sh|ch|x)es$|s$/, ""),
    plural,
    factor: 1,
    decimals: 2,
    increments: [1, 5, 10],
    ...DISPLAY_UNITS.find(
      (entry) => entry.unit === unit && (entry.pattern?.test(spokenText) ?? true),
    ),
  };
}

function formatNumber(value, { factor, decimals }) {
  return (value / factor).toLocaleString("en-GB", { maximumFractionDigits: decimals });
}

function isShownInBaseUnit(value, { usesBaseBelowOne, factor }) {
  return Boolean(usesBaseBelowOne) && value > 0 && value < factor;
}

/** Formats `value`, in base units, for `mission`: "250 ml", "1.5 litres", "6 pages". */
export function formatAmount(value, mission) {
  const displayUnit = getDisplayUnit(mission);
  if (isShownInBaseUnit(value, displayUnit)) return `${Math.round(value)} ${mission.unit}`;
  const number = formatNumber(value, displayUnit);
  return `${number} ${number === "1" ? displayUnit.singular : displayUnit.plural}`.trim();
}

/** Formats `total` against the mission's target: "6 of 10 pages", "250 ml of 3 litres". */
export function formatProgress(total, mission) {
  const displayUnit = getDisplayUnit(mission);
  const hasMixedUnits = [total, mission.target].some((value) =>
    isShownInBaseUnit(value, displayUnit),
  );
  const totalText =
    hasMixedUnits && total > 0 ? formatAmount(total, mission) : formatNumber(total, displayUnit);
  return `${totalText} of ${formatAmount(mission.target, mission)}`;
}

/** Lists the one-tap amounts for `mission` in base units, none larger than its target. */
export function listIncrements(mission) {
  const { increments, factor } = getDisplayUnit(mission);
  return [...new Set(increments.map((increment) => Math.min(increment * factor, mission.target)))];
}

/** Lists the amounts logged for `mission` on `date` in its current unit. */
export function listMissionAmounts(amounts, mission, date) {
  return amounts.filter(
    (amount) =>
      amount.date === date && amount.missionId === mission.id && amount.unit === mission.unit,
  );
}

export function sumAmounts(amounts) {
  return amounts.reduce((total, { value }) => total + value, 0);
}

export function isTargetReached(total, { target, unit }) {
  return target !== null && total >= target - (ROUNDING_TOLERANCES[unit] ?? FLOAT_TOLERANCE);
}

function parseNumber(text) {
  const fraction = text.match(/^(?:(\d+) )?(\d+)[/⁄](\d+)$/);
  if (fraction) return Number(fraction[1] ?? 0) + fraction[2] / fraction[3];
  if (/^[1-9]\d{0,2}([, '’]\d{3})+(\.\d+)?$/.test(text)) return Number(text.replace(/[, '’]/g, ""));
  // "7.500" is 7.5 in English and 7500 in German.
  if (/^[1-9]\d{0,2}\.\d\d0$/.test(text)) return NaN;
  return /^\d*[.,]?\d*$/.test(text) ? Number(text.replace(",", ".")) : NaN;
}

/**
 * Parses a typed number such as "2.5", "2,5", "10,000" or "1½".
 * Returns null if `text` is ambiguous or is not a number above 0 and at most MAX_AMOUNT.
 */
export function parseAmount(text) {
  const value = parseNumber(
    text
      .replace(/(\d)([¼-¾⅐-⅞])/, "$1 $2")
      .normalize("NFKC")
      .trim(),
  );
  return value > 0 && value <= MAX_AMOUNT ? value : null;
}
