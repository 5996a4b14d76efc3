import { useEffect } from "react";
import { useStore } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { refreshApp } from "../shell/lifecycle";
import { selectTrace } from "../store/journey/selectors";
import { changeLocation } from "../store/sky/skyThunks";
import { getDevSetting, setDevSetting } from "./devSettings";
import { setClock } from "./movableClock";
import { loadSampleJourney } from "./sampleJourneys";
import { addSampleMedia } from "./sampleMedia";

/** Exposes the dev panel's operations to browser tests as `globalThis.cairnlightDev`. */
export function useTestApi() {
  const store = useStore();
  const services = useServices();
  useEffect(() => {
    globalThis.cairnlightDev = {
      services,
      store,
      getDevSetting,
      setDevSetting,
      addSampleMedia: (itemCount) => store.dispatch(addSampleMedia(itemCount)),
      getTrace: () => selectTrace(store.getState()),
      loadJourney: (options) => store.dispatch(loadSampleJourney(options)),
      setCity: (manualCity) =>
        store.dispatch(changeLocation({ locationMode: "manual", manualCity })),
      async setClock(localDateTime) {
        await setClock(new Date(localDateTime));
        await refreshApp({ services, store });
      },
    };
  }, [services, store]);
}
