import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { selectChallenge } from "../store/journey/selectors";
import { selectSkySettings, skyChanged } from "../store/sky/skySlice";
import { changeLocation, enableDeviceLocation } from "../store/sky/skyThunks";
import { useAsyncAction } from "./useAsyncAction";
import { useSky } from "./useSky";

export function useSkyController() {
  const dispatch = useDispatch();
  const { openSystemSettings } = useServices();
  const { locationMode, manualCity, deviceLocation } = useSelector(selectSkySettings);
  const [locateResult, setLocateResult] = useState(null);
  const [chooseDevice, isLocating] = useAsyncAction(async () => {
    setLocateResult(await dispatch(enableDeviceLocation()));
  });
  const isPermissionRevoked = locationMode === "device" && deviceLocation === null;

  return {
    sky: useSky(),
    sceneId: useSelector(selectChallenge).sceneId,
    locationMode,
    manualCity,
    isLocating,
    locateResult: isPermissionRevoked ? "denied" : locateResult,
    openSystemSettings,
    chooseDevice,
    chooseOff: () =>
      dispatch(changeLocation({ locationMode: "off", deviceLocation: null, cache: null })),
    changeUnit: (temperatureUnit) => dispatch(skyChanged({ temperatureUnit })),
  };
}
