const HOUR_MS = 3_600_000;

export const FIXED_WEATHER = { symbolCode: "partlycloudy_day", cloudPct: 40, tempC: 14 };

/** A forecast source that returns FIXED_WEATHER for every location and makes no request. */
export const fixedForecastSource = {
  credit: { text: "Sample weather for development", url: "https://example.com/" },
  async fetchForecast({ getTime }) {
    const expiresAt = getTime() + HOUR_MS;
    return { steps: [{ ...FIXED_WEATHER, endsAt: expiresAt + HOUR_MS }], expiresAt };
  },
};
