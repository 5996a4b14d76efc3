import { selectLocation, selectWeather } from "../../store/sky/skySlice";
import { changeLocation, enableDeviceLocation, refreshSky } from "../../store/sky/skyThunks";
import { createTestRuntime } from "../../test/testRuntime";

const FORECAST = { symbolCode: "rain", cloudPct: 90, tempC: 7 };
const LONDON = {
  name: "London",
  region: "England",
  country: "United Kingdom",
  lat: 51.51,
  lon: -0.13,
};

let app;
let getWeather;
let location;

beforeEach(async () => {
  getWeather = jest.fn().mockResolvedValue(FORECAST);
  location = {
    requestPermission: jest.fn().mockResolvedValue(true),
    getCoordinates: jest.fn().mockResolvedValue({ lat: 52.520008, lon: 13.404954 }),
  };
  app = await createTestRuntime({ services: { backend: { getWeather }, location } });
});

const chooseCity = (manualCity = LONDON) =>
  app.dispatch(changeLocation({ locationMode: "manual", manualCity }));

test("with location off, neither position nor forecast is requested", async () => {
  await app.dispatch(refreshSky());
  expect(location.getCoordinates).not.toHaveBeenCalled();
  expect(getWeather).not.toHaveBeenCalled();
});

test.each([
  ["09:59", 1],
  ["10:00", 2],
])(
  "after a fetch at 09:00 and a restart at %s, the request count is %i",
  async (time, expectedCount) => {
    await chooseCity();
    app.services.clock.setTime(`2027-01-12T${time}`);

    await (await app.restartApp()).dispatch(refreshSky());

    expect(getWeather).toHaveBeenCalledTimes(expectedCount);
  },
);

test("a rejected request keeps the cached forecast", async () => {
  await chooseCity();
  getWeather.mockRejectedValue(new Error("Network request failed"));
  app.services.clock.setTime("2027-01-12T15:00");

  await app.dispatch(refreshSky());

  expect(app.select(selectWeather)).toMatchObject(FORECAST);
});

test("a forecast cached for another city is not shown", async () => {
  await chooseCity();
  getWeather.mockRejectedValue(new Error("Network request failed"));

  await chooseCity({ ...LONDON, lat: 42.98, lon: -81.23 });

  expect(app.select(selectWeather)).toBeNull();
});

test("the device's position is rounded to two decimals", async () => {
  await app.dispatch(enableDeviceLocation());
  expect(getWeather).toHaveBeenCalledWith({ lat: 52.52, lon: 13.4 });
});

test("a revoked permission falls back to the typed city", async () => {
  await chooseCity();
  await app.dispatch(enableDeviceLocation());
  location.getCoordinates.mockResolvedValue(null);
  app.services.clock.setTime("2027-01-12T15:00");

  await app.dispatch(refreshSky());

  expect(app.select(selectLocation)).toEqual(LONDON);
});

test("a denied permission without a typed city leaves the neutral sky", async () => {
  location.requestPermission.mockResolvedValue(false);
  expect(await app.dispatch(enableDeviceLocation())).toBe("denied");
  expect(app.select(selectLocation)).toBeNull();
});
