-- Up Migration

-- Times in these tables are epoch milliseconds on the server processes' clock.
CREATE TABLE forecasts (
  location_key text PRIMARY KEY,
  forecast json,
  expires_at bigint NOT NULL DEFAULT 0,
  leased_until bigint NOT NULL DEFAULT 0
);

CREATE INDEX forecasts_expires_at ON forecasts (expires_at);

-- One row, which throttles the upstream requests of all processes together.
CREATE TABLE forecast_throttle (
  next_request_at bigint NOT NULL,
  paused_until bigint NOT NULL
);

INSERT INTO forecast_throttle VALUES (0, 0);

-- Returns 'acquired' if the caller may make the upstream request, else 'busy' or 'paused'.
CREATE FUNCTION acquire_forecast_lease(
  _location_key text, _now bigint, _leased_until bigint, _next_request_at bigint
) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  _throttle forecast_throttle;
BEGIN
  -- Unlike a row lock, an advisory lock makes no write, so polling does not flush the WAL.
  PERFORM pg_advisory_xact_lock('forecast_throttle'::regclass::oid::bigint);
  SELECT * INTO _throttle FROM forecast_throttle;
  IF _throttle.paused_until > _now THEN
    RETURN 'paused';
  ELSIF _throttle.next_request_at > _now THEN
    RETURN 'busy';
  END IF;

  INSERT INTO forecasts (location_key, leased_until) VALUES (_location_key, _leased_until)
  ON CONFLICT (location_key) DO UPDATE SET leased_until = _leased_until
  WHERE greatest(forecasts.leased_until, forecasts.expires_at) <= _now;
  IF NOT FOUND THEN
    RETURN 'busy';
  END IF;

  UPDATE forecast_throttle SET next_request_at = _next_request_at;
  RETURN 'acquired';
END $$;

-- Down Migration

DROP FUNCTION acquire_forecast_lease;
DROP TABLE forecast_throttle, forecasts;
