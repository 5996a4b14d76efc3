import { router } from "expo-router";
import { useSelector } from "react-redux";
import {
  selectActiveDate,
  selectChallenge,
  selectTickRefusal,
  selectTrace,
  selectTrail,
} from "../store/journey/selectors";
import { useChecklist } from "./useChecklist";
import { useMissDialog } from "./useMissDialog";

export function useTodayController() {
  const date = useSelector(selectActiveDate);
  return {
    date,
    challenge: useSelector(selectChallenge),
    trace: useSelector(selectTrace),
    trail: useSelector(selectTrail),
    tickRefusal: useSelector((state) => selectTickRefusal(state, date)),
    checklist: useChecklist(date),
    missDialog: useMissDialog(),
    openSetup: () => router.push("/setup/guide"),
  };
}
