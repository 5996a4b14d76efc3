import { shallowEqual, useSelector } from "react-redux";
import { selectChallenge, selectTrace } from "../../store/journey/selectors";

function selectDeviceSummary(state) {
  const challenge = selectChallenge(state);
  return challenge && { title: challenge.title, dayIndex: selectTrace(state).dayIndex };
}

/** The `title` and `dayIndex` of this device's current challenge, or null. */
export function useDeviceSummary() {
  return useSelector(selectDeviceSummary, shallowEqual);
}
