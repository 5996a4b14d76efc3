import { createDeviceServices } from "../shell/deviceServices";
import { getDevSetting, loadDevSettings, setDevSetting } from "./devSettings";
import { devKeychain } from "./keychain";
import { movableClock } from "./movableClock";
import { createSandboxBilling } from "./sandboxBilling";
import { scriptedVoice } from "./scriptedVoice";

/** The device services, with a stand-in for each one that development needs to control. */
export async function createDevServices() {
  await loadDevSettings();
  return {
    ...createDeviceServices(),
    billing: createSandboxBilling({
      clock: movableClock,
      getSetting: getDevSetting,
      setSetting: setDevSetting,
    }),
    clock: movableClock,
    secretStore: devKeychain,
    speechRecognition: scriptedVoice,
  };
}
