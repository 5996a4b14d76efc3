/** Converts `tempC` to whole degrees in `unit`, "celsius" or "fahrenheit": "14°". */
export function formatTemperature(tempC, unit) {
  return `${Math.round(unit === "fahrenheit" ? tempC * 1.8 + 32 : tempC)}°`;
}
