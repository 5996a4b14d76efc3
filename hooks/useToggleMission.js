import { useCallback } from "react";
import { useStore } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { selectTickedMissionIds, selectUntickedMissions } from "../store/journey/selectors";
import { reportRefusal, setTicks } from "../store/journey/tickThunks";

/** Returns a stable callback that toggles a mission on `date`, the date on screen. */
export function useToggleMission(date) {
  const store = useStore();
  const { haptics } = useServices();

  return useCallback(
    (missionId) => {
      // Read from the store, not from props: a second tap can arrive before the next render.
      const state = store.getState();
      const isTicked = !selectTickedMissionIds(state, date).includes(missionId);
      if (isTicked && selectUntickedMissions(state, date).length === 1) haptics.playDayDone();
      else haptics.playTick();

      store.dispatch(reportRefusal(setTicks({ missionIds: [missionId], date, isTicked })));
    },
    [date, haptics, store],
  );
}
