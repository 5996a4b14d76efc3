import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { addDays } from "../rules/dates";
import { markDates } from "../store/journey/dateMarkThunks";
import {
  selectTickRefusal,
  selectToday,
  selectTrace,
  selectUnshownMisses,
  selectUntickedMissions,
} from "../store/journey/selectors";
import { datesMarked } from "../store/journey/journeySlice";
import { setTicks } from "../store/journey/tickThunks";

/** The props of `MissDialog`, or null if there is no miss to show. */
export function useMissDialog() {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const yesterday = addDays(today, -1);
  const misses = useSelector(selectUnshownMisses);
  const isEnded = useSelector((state) => selectTrace(state).status === "ended");
  const isYesterdayOpen = useSelector((state) => selectTickRefusal(state, yesterday) === null);
  const untickedMissions = useSelector(
    (state) => selectUntickedMissions(state, yesterday),
    shallowEqual,
  );

  async function dismissDialog() {
    const isSaved = await dispatch(markDates("missShown", [today]));
    // The dialog must close even if the write is rolled back; it then returns on the next launch.
    if (!isSaved) dispatch(datesMarked({ kind: "missShown", dates: [today] }));
  }

  function finishYesterday() {
    const missionIds = untickedMissions.map(({ id }) => id);
    return dispatch(setTicks({ missionIds, date: yesterday, isTicked: true }));
  }

  if (misses.length === 0 || isEnded) return null;
  return {
    misses,
    yesterday,
    untickedMissions: isYesterdayOpen ? untickedMissions : [],
    onFinishYesterday: finishYesterday,
    onClose: dismissDialog,
  };
}
