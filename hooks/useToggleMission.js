import { useCallback } from "react";
import { useStore } from "react-redux";
import { TICK_REFUSAL_MESSAGES } from "../constants/messages";
import { useServices } from "../context/ServicesContext";
import { selectTickedMissionIds, selectUntickedMissions } from "../store/journey/selectors";
import { setTicks } from "../store/journey/tickThunks";
import { toastShown } from "../store/toast/toastSlice";

/** Returns a stable callback that toggles a mission on `date`, the date on screen. */
export function useToggleMission(date) {
  const store = useStore();
  const { haptics } = useServices();

  return useCallback(
    async (missionId) => {
      // Read from the store, not from props: a second tap can arrive before the next render.
      const state = store.getState();
      const isTicked = !selectTickedMissionIds(state, date).includes(missionId);
      if (isTicked && selectUntickedMissions(state, date).length === 1) haptics.playDayDone();
      else haptics.playTick();

      const result = await store.dispatch(setTicks({ missionIds: [missionId], date, isTicked }));
      if (result.status === "refused")
        store.dispatch(toastShown(TICK_REFUSAL_MESSAGES[result.reason]));
    },
    [date, haptics, store],
  );
}
