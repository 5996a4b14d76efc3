import { router } from "expo-router";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { addDays } from "../rules/dates";
import { markShownToday } from "../store/journey/dateMarkThunks";
import {
  selectChallenge,
  selectTickRefusal,
  selectToday,
  selectTrace,
  selectUnshownMisses,
  selectUntickedMissions,
} from "../store/journey/selectors";
import { reportRefusal, setTicks } from "../store/journey/tickThunks";

const NO_MISSIONS = [];

function selectDialogData(state) {
  const misses = selectUnshownMisses(state);
  const trace = selectTrace(state);
  if (misses.length === 0 || trace.status === "ended") return null;
  const yesterday = addDays(selectToday(state), -1);
  const isYesterdayOpen = selectTickRefusal(state, yesterday) === null;
  const untickedMissions = isYesterdayOpen ? selectUntickedMissions(state, yesterday) : NO_MISSIONS;
  return { challenge: selectChallenge(state), misses, trace, untickedMissions, yesterday };
}

/** The props of `MissDialog`, or null if there is no miss to show. */
export function useMissDialog() {
  const dispatch = useDispatch();
  const data = useSelector(selectDialogData, shallowEqual);
  if (data === null) return null;

  const closeDialog = () => dispatch(markShownToday("missShown"));
  const missionIds = data.untickedMissions.map(({ id }) => id);
  return {
    ...data,
    onFinishYesterday: () =>
      dispatch(reportRefusal(setTicks({ missionIds, date: data.yesterday, isTicked: true }))),
    onNavigate: (href) => closeDialog().then(() => router.navigate(href)),
    onClose: closeDialog,
  };
}
