import { createDeviceServices } from "../shell/deviceServices";
import { loadDevSettings } from "./devSettings";
import { movableClock } from "./movableClock";

/** The device services, with a stand-in for each one that development needs to control. */
export async function createDevServices() {
  await loadDevSettings();
  return { ...createDeviceServices(), clock: movableClock };
}
