import { createSelector, createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";
import { isNearby } from "../../rules/location/coordinates";

const coordinateEntries = { lat: v.number(), lon: v.number() };

const skyCacheSchema = v.object({
  ...coordinateEntries,
  fetchedAt: v.number(),
  symbolCode: v.string(),
  cloudPct: v.number(),
  tempC: v.number(),
  credit: v.optional(v.object({ text: v.string(), url: v.string() })),
});

export const skySchema = v.object({
  locationMode: v.optional(v.picklist(["device", "manual", "off"]), "off"),
  manualCity: v.nullish(
    v.object({ ...coordinateEntries, name: v.string(), region: v.string(), country: v.string() }),
    null,
  ),
  deviceLocation: v.nullish(v.object(coordinateEntries), null),
  temperatureUnit: v.nullish(v.picklist(["celsius", "fahrenheit"]), null),
  lastRefreshAt: v.nullish(v.number(), null),
  cache: v.nullish(skyCacheSchema, null),
});

export const skySlice = createSlice({
  name: "sky",
  initialState: () => v.parse(skySchema, {}),
  reducers: {
    skyChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { skyChanged } = skySlice.actions;
export const selectSkySettings = (state) => state.sky;

/** The device's position, else the typed city, else null for the neutral sky. */
export function selectLocation({ sky: { locationMode, deviceLocation, manualCity } }) {
  if (locationMode === "off") return null;
  return locationMode === "device" ? (deviceLocation ?? manualCity) : manualCity;
}

/** The cached forecast if it is for the current location, else null for a clear sky. */
export const selectWeather = createSelector(
  [selectLocation, (state) => state.sky.cache],
  (location, cache) => (location && cache && isNearby(location, cache) ? cache : null),
);
