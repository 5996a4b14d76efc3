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

/** Yields the start offset of each line that contains `searchText`. */
function* findLineOffsets(cityIndex, searchText) {
  let matchOffset = cityIndex.indexOf(searchText);
  while (matchOffset !== -1) {
    yield cityIndex.lastIndexOf("\n", matchOffset) + 1;
    matchOffset = cityIndex.indexOf(searchText, cityIndex.indexOf("\n", matchOffset));
  }
}

function readLine(cityIndex, offset) {
  return cityIndex.slice(offset, cityIndex.indexOf("\n", offset));
}

/** Lists the offsets of the cities that have exactly `name`, most populous first. */
function listExactMatches(cityIndex, name) {
  return [
    ...findLineOffsets(cityIndex, `${MAIN_NAME_PREFIX}${name};`),
    ...findLineOffsets(cityIndex, `${ALTERNATE_NAME_PREFIX}${name};`),
  ].sort((first, second) => first - second);
}

function matchesQualifiers(line, qualifiers) {
  const areaText = ` ${normalizeCityName(line.split("\t").slice(2, 5).join(" "))}`;
  return qualifiers.every((word) => areaText.includes(` ${word}`));
}

/** Yields line offsets, best match first. Words after a whole name select a region or country. */
function* findMatches(cityIndex, words) {
  const text = words.join(" ");
  yield* listExactMatches(cityIndex, text);
  yield* findLineOffsets(cityIndex, `${MAIN_NAME_PREFIX}${text}`);
  yield* findLineOffsets(cityIndex, `${ALTERNATE_NAME_PREFIX}${text}`);

  for (let nameLength = words.length - 1; nameLength > 0; nameLength -= 1) {
    const offsets = listExactMatches(cityIndex, words.slice(0, nameLength).join(" "));
    yield* offsets.filter((offset) =>
      matchesQualifiers(readLine(cityIndex, offset), words.slice(nameLength)),
    );
  }
}

/** Searches the index text directly, without parsing it, ignoring case and accents. */
export function searchCities(cityIndex, query) {
  const text = query.length > MAX_QUERY_LENGTH ? "" : normalizeCityName(query);
  if (text.length < MIN_QUERY_LENGTH) return [];

  const lines = new Set();
  for (const offset of findMatches(cityIndex, text.split(" "))) {
    lines.add(readLine(cityIndex, offset));
    if (lines.size === MAX_RESULT_COUNT) break;
  }
  return [...lines].map(parseCityLine);
}
