import envSchema from "env-schema";

const buildCountSchema = (defaultValue) => ({ type: "integer", minimum: 1, default: defaultValue });

const schema = {
  type: "object",
  required: ["DATABASE_URL"],
  properties: {
    DATABASE_URL: { type: "string", pattern: "^postgres(ql)?://" },
    DATABASE_POOL_SIZE: buildCountSchema(10),
    HOST: { type: "string", default: "127.0.0.1" },
    PORT: { type: "integer", minimum: 0, maximum: 65535, default: 3000 },
    ALLOWED_ORIGINS: { type: "string", default: "" },
    TRUSTED_PROXIES: { type: "string", default: "" },
    FORECAST_URL: {
      type: "string",
      default: "https://api.met.no/weatherapi/locationforecast/2.0/compact",
    },
    // An email address or a site, in the printable ASCII that a User-Agent header can hold.
    FORECAST_CONTACT: { type: "string", pattern: "^[ -~]+$" },
    BACKUP_REQUESTS_PER_MINUTE: buildCountSchema(12_000),
    WEATHER_REQUESTS_PER_MINUTE: buildCountSchema(300),
    FEEDBACK_REQUESTS_PER_HOUR: buildCountSchema(30),
    LOG_LEVEL: { enum: ["debug", "info", "warn", "error", "silent"], default: "info" },
  },
};

function splitList(text) {
  return text.split(/[\s,]+/).filter(Boolean);
}

function parseHttpUrl(settingName, text) {
  if (/^https?:\/\//i.test(text) && URL.canParse(text)) return new URL(text);
  throw new Error(`env/${settingName} must hold an http or https URL, received "${text}"`);
}

/** Validates the settings in `env`. A blank value counts as unset. */
export function readConfig(env = process.env) {
  const entries = Object.entries(env).map(([name, value]) => [name, value.trim()]);
  const data = Object.fromEntries(entries.filter(([, value]) => value !== ""));
  const settings = envSchema({ schema, data, env: false });
  return {
    database: { databaseUrl: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE },
    address: { host: settings.HOST, port: settings.PORT },
    forecast: {
      url: parseHttpUrl("FORECAST_URL", settings.FORECAST_URL).href,
      contact: settings.FORECAST_CONTACT,
    },
    http: {
      allowedOrigins: splitList(settings.ALLOWED_ORIGINS).map(
        (text) => parseHttpUrl("ALLOWED_ORIGINS", text).origin,
      ),
      trustedProxies: splitList(settings.TRUSTED_PROXIES),
      logLevel: settings.LOG_LEVEL,
      rateLimits: {
        backupPerMinute: settings.BACKUP_REQUESTS_PER_MINUTE,
        weatherPerMinute: settings.WEATHER_REQUESTS_PER_MINUTE,
        feedbackPerHour: settings.FEEDBACK_REQUESTS_PER_HOUR,
      },
    },
  };
}
