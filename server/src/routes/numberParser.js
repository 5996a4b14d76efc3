const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/**
 * Returns a preValidation hook that converts the decimal strings `names` of `request[partName]`
 * to numbers. Any other value is left for the schema to refuse.
 */
export function createNumberParser(partName, names) {
  return function parseNumbers(request, reply, done) {
    const values = request[partName];
    for (const name of names) {
      const text = String(values[name]).trim();
      if (DECIMAL_PATTERN.test(text)) values[name] = Number(text);
    }
    done();
  };
}
