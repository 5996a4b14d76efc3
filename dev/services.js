import { createDeviceServices } from "../shell/deviceServices";
import { createDevBackend } from "./backend";
import { getDevSetting, loadDevSettings, setDevSetting } from "./devSettings";
import { withSampleHealth } from "./health/sampleHealth";
import { devKeychain } from "./keychain";
import { movableClock } from "./movableClock";
import { recordingNotifier } from "./notifier";
import { createSandboxBilling } from "./sandboxBilling";
import { scriptedVoice } from "./scriptedVoice";
import { browserWidgetHost } from "./widgets/browserWidgetHost";

/** The device services, with a stand-in for each one that development needs to control. */
export async function createDevServices() {
  await loadDevSettings();
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    backend: createDevBackend(),
    billing: createSandboxBilling({
      clock: movableClock,
      getSetting: getDevSetting,
      setSetting: setDevSetting,
    }),
    clock: movableClock,
    health: withSampleHealth(deviceServices.health),
    notifier: deviceServices.notifier ?? recordingNotifier,
    secretStore: devKeychain,
    speechRecognition: scriptedVoice,
    widgetHost: deviceServices.widgetHost ?? browserWidgetHost,
  };
}
