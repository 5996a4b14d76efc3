const toValueMap = (words, getValue) =>
  new Map(words.split(" ").map((word, index) => [word, getValue(index)]));

const ONES = toValueMap("zero one two three four five six seven eight nine", (index) => index);
const TEENS = toValueMap(
  "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen",
  (index) => index + 10,
);
const TENS = toValueMap(
  "twenty thirty forty fifty sixty seventy eighty ninety",
  (index) => (index + 2) * 10,
).set("fourty", 40);

// Longer phrases come first.
const QUANTITY_PHRASES = [
  [/^(three|3) quarters?(( of)? an?)?(?= |$)/, 0.75],
  [/^((a|one) )?half(( of)? an?)?(?= |$)/, 0.5],
  [/^((a|one) )?quarter(( of)? an?)?(?= |$)/, 0.25],
  [/^(a )?couple( of)?(?= |$)/, 2],
  [/^a dozen(?= |$)/, 12],
  [/^a(?= (hundred|thousand)( |$))/, 1],
];
const QUANTITY_PHRASE_STARTS = new Set(["three", "3", "a", "one", "half", "quarter", "couple"]);
const MAX_PHRASE_WORD_COUNT = 4;

/** Parses "10,000", "10.000", "10 000", "2,5", "2.5" and "1/2". */
function parseDigits(word) {
  if (word.includes("/")) {
    const [numerator, denominator] = word.split("/");
    return numerator / denominator;
  }
  const hasThousandsSeparators = /^[1-9]\d{0,2}([,. ]\d{3})+$/.test(word);
  return Number(hasThousandsSeparators ? word.replace(/\D/g, "") : word.replace(",", "."));
}

// Each reader returns { value, end }, where `end` is the index after the number, or null.

function readSimpleNumber(words, index) {
  const word = words[index] ?? "";
  if (QUANTITY_PHRASE_STARTS.has(word)) {
    const text = words.slice(index, index + MAX_PHRASE_WORD_COUNT).join(" ");
    for (const [pattern, value] of QUANTITY_PHRASES) {
      const match = text.match(pattern);
      if (match) return { value, end: index + match[0].split(" ").length };
    }
  }
  if (TENS.has(word)) {
    const onesValue = ONES.get(words[index + 1]) ?? 0;
    return { value: TENS.get(word) + onesValue, end: index + (onesValue > 0 ? 2 : 1) };
  }
  const value = /^\.?\d[^:]*$/.test(word) ? parseDigits(word) : (ONES.get(word) ?? TEENS.get(word));
  return Number.isFinite(value) ? { value, end: index + 1 } : null;
}

/** Reads "N <scaleWord> [and] M", where `readPart` reads N and M. */
function readScaledNumber(words, index, { scaleWord, scale, readPart }) {
  const head = words[index] === scaleWord ? { value: 1, end: index } : readPart(words, index);
  if (head === null || words[head.end] !== scaleWord) return head;

  const scaled = { value: head.value * scale, end: head.end + 1 };
  const tailIndex = words[scaled.end] === "and" ? scaled.end + 1 : scaled.end;
  const tail = /^[a-z]/.test(words[tailIndex] ?? "") ? readPart(words, tailIndex) : null;
  const isRemainder = tail !== null && tail.value >= 1 && tail.value < scale;
  return isRemainder ? { value: scaled.value + tail.value, end: tail.end } : scaled;
}

const readHundreds = (words, index) =>
  readScaledNumber(words, index, { scaleWord: "hundred", scale: 100, readPart: readSimpleNumber });

const readThousands = (words, index) =>
  readScaledNumber(words, index, { scaleWord: "thousand", scale: 1000, readPart: readHundreds });

/** Reads "point five", "and a half" or "1/2" after a whole number. */
function readFractionalPart(words, index) {
  if (words[index] === "point") {
    let end = index + 1;
    while (ONES.has(words[end])) end += 1;
    const digits = words.slice(index + 1, end).map((word) => ONES.get(word));
    return digits.length > 0 ? { value: Number(`0.${digits.join("")}`), end } : null;
  }
  if (words[index] !== "and" && !words[index]?.includes("/")) return null;
  const fraction = readSimpleNumber(words, words[index] === "and" ? index + 1 : index);
  return fraction?.value < 1 ? fraction : null;
}

/** Reads the number, in digits or words, that starts at `words[index]`. */
export function readNumber(words, index) {
  const whole = readThousands(words, index);
  if (whole === null || !Number.isInteger(whole.value)) return whole;
  const fraction = readFractionalPart(words, whole.end);
  if (fraction === null) return whole;
  const value = whole.value + fraction.value;
  if (words[fraction.end] === "thousand") return { value: value * 1000, end: fraction.end + 1 };
  return { value, end: fraction.end };
}
