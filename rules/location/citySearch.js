// The city index has one city per line, most populous first, in tab-separated fields:
// keys, name, region, country, codes, latitude, longitude.
// `keys` holds normalized names: "|name;" for a main name and "~name;" for an alternate one.
export const MAIN_NAME_PREFIX = "|";
export const ALTERNATE_NAME_PREFIX = "~";

const MAX_RESULT_COUNT = 8;
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 120;

// Letters that Unicode decomposition does not reduce to a base letter.
const LETTER_FOLDS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", þ: "th", ı: "i" };
const ABBREVIATIONS = { st: "saint", ste: "sainte", ft: "fort", mt: "mount" };

export function normalizeCityName(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'‘’ʻ]/gu, "")
    .replace(/[ßæœøłđðþı]/g, (letter) => LETTER_FOLDS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim()
    .replace(/\b(st|ste|ft|mt)(?= )/g, (word) => ABBREVIATIONS[word]);
}

function parseCityLine(line) {
  const [, name, region, country, , lat, lon] = line.split("\t");
  return { name, region, country, lat: Number(lat), lon: Number(lon) };
}

function* findLines(cityIndex, searchText) {
  let matchOffset = cityIndex.indexOf(searchText);
  while (matchOffset !== -1) {
    const lineEnd = cityIndex.indexOf("\n", matchOffset);
    yield cityIndex.slice(cityIndex.lastIndexOf("\n", matchOffset) + 1, lineEnd);
    matchOffset = cityIndex.indexOf(searchText, lineEnd);
  }
}

function matchesQualifiers(line, qualifiers) {
  const areaText = ` ${normalizeCityName(line.split("\t").slice(2, 5).join(" "))}`;
  return qualifiers.every((word) => areaText.includes(` ${word}`));
}

/** Yields matching lines, best first. Words after a whole name select its region or country. */
function* findMatches(cityIndex, words) {
  const text = words.join(" ");
  yield* findLines(cityIndex, `${MAIN_NAME_PREFIX}${text};`);
  yield* findLines(cityIndex, `${ALTERNATE_NAME_PREFIX}${text};`);
  yield* findLines(cityIndex, `${MAIN_NAME_PREFIX}${text}`);
  yield* findLines(cityIndex, `${ALTERNATE_NAME_PREFIX}${text}`);

  for (let nameLength = words.length - 1; nameLength > 0; nameLength -= 1) {
    const name = words.slice(0, nameLength).join(" ");
    for (const prefix of [MAIN_NAME_PREFIX, ALTERNATE_NAME_PREFIX]) {
      for (const line of findLines(cityIndex, `${prefix}${name};`)) {
        if (matchesQualifiers(line, words.slice(nameLength))) yield line;
      }
    }
  }
}

/** Searches the index text directly, without parsing it, ignoring case and accents. */
export function searchCities(cityIndex, query) {
  const text = query.length > MAX_QUERY_LENGTH ? "" : normalizeCityName(query);
  if (text.length < MIN_QUERY_LENGTH) return [];

  const lines = new Set();
  for (const line of findMatches(cityIndex, text.split(" "))) {
    lines.add(line);
    if (lines.size === MAX_RESULT_COUNT) break;
  }
  return [...lines].map(parseCityLine);
}
