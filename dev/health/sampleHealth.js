import { subMinutes } from "date-fns/subMinutes";
import { randomUUID } from "expo-crypto";
import { getDevSetting, setDevSetting } from "../devSettings";
import { movableClock } from "../movableClock";

const listSamples = () => getDevSetting("healthSamples") ?? [];

const browserHealth = {
  name: "Sample Health",
  accessHelp: "In the dev panel, set Health to Allowed.",
  getAccess: async () => getDevSetting("healthAccess") ?? "readable",
  requestAccess: async () => {},
  readSamples: async () => [],
  openStore: () => Promise.reject(new Error("The sample health store has no app to open")),
};

/** Adds the dev panel's samples to `deviceHealth`, or to an empty store if that is null. */
export function withSampleHealth(deviceHealth) {
  const health = deviceHealth ?? browserHealth;
  return {
    ...health,
    readSamples: async (type, range) => [
      ...(await health.readSamples(type, range)),
      ...listSamples().filter((sample) => sample.type === type),
    ],
  };
}

/** Adds one sample per item of `origins`. A session ends where today's earliest one starts. */
export function addHealthSample({ type, value, origins = ["watch"] }) {
  const now = movableClock.now();
  const startDates = listSamples()
    .filter((sample) => sample.type === type && type !== "water")
    .map(({ startAt }) => new Date(startAt))
    .filter((startDate) => startDate.toDateString() === now.toDateString());
  const endDate = new Date(Math.min(now, ...startDates));
  const startDate = type === "water" ? endDate : subMinutes(endDate, value);
  const samples = origins.map((origin) => ({
    ref: randomUUID(),
    type,
    startAt: startDate.toISOString(),
    endAt: endDate.toISOString(),
    value,
    origin,
  }));
  return setDevSetting("healthSamples", [...listSamples(), ...samples]);
}
