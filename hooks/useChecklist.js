import { shallowEqual, useSelector } from "react-redux";
import {
  selectAmounts,
  selectMissionsOnDate,
  selectTickedMissionIds,
  selectTickRefusal,
} from "../store/journey/selectors";
import { useToggleMission } from "./useToggleMission";

/** The props of a `Checklist` for `date` in the current challenge. */
export function useChecklist(date) {
  return {
    date,
    amounts: useSelector(selectAmounts),
    missions: useSelector((state) => selectMissionsOnDate(state, date)),
    tickedIds: useSelector((state) => selectTickedMissionIds(state, date), shallowEqual),
    isReadOnly: useSelector((state) => selectTickRefusal(state, date) !== null),
    onToggle: useToggleMission(date),
  };
}
