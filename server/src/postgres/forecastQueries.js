export function createForecastQueries({ queryRows, queryValue }) {
  return {
    getForecast: (locationKey) =>
      queryValue("getForecast", "SELECT forecast AS value FROM forecasts WHERE location_key = $1", [
        locationKey,
      ]),

    acquireForecastLease: (locationKey, { now, leasedUntil, nextRequestAt }) =>
      queryValue("acquireForecastLease", "SELECT acquire_forecast_lease($1, $2, $3, $4) AS value", [
        locationKey,
        now,
        leasedUntil,
        nextRequestAt,
      ]),

    /** Stores `forecast` and releases the lease on `locationKey`. */
    putForecast: (locationKey, forecast) =>
      queryRows(
        "putForecast",
        `UPDATE forecasts SET forecast = $2, expires_at = $3, leased_until = 0
         WHERE location_key = $1`,
        [locationKey, forecast, forecast.expiresAt],
      ),

    pauseForecastRequests: (pausedUntil) =>
      queryRows(
        "pauseForecastRequests",
        "UPDATE forecast_throttle SET paused_until = greatest(paused_until, $1)",
        [pausedUntil],
      ),

    deleteExpiredForecasts: (cutoffTime) =>
      queryRows(
        "deleteExpiredForecasts",
        "DELETE FROM forecasts WHERE expires_at < $1 AND leased_until < $1",
        [cutoffTime],
      ),
  };
}
