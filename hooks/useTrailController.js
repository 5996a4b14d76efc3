import { useState } from "react";
import { useSelector } from "react-redux";
import {
  selectActiveDate,
  selectChallenge,
  selectTrace,
  selectTrail,
} from "../store/journey/selectors";
import { useChecklist } from "./useChecklist";

export function useTrailController() {
  const [selectedDayIndex, setSelectedDayIndex] = useState(null);
  const trail = useSelector(selectTrail);
  const activeDate = useSelector(selectActiveDate);
  const selectedStep = selectedDayIndex === null ? null : trail.steps[selectedDayIndex - 1];
  return {
    challenge: useSelector(selectChallenge),
    trace: useSelector(selectTrace),
    trail,
    selectedStep,
    checklist: useChecklist(selectedStep?.date ?? activeDate),
    selectDay: setSelectedDayIndex,
    closeDay: () => setSelectedDayIndex(null),
  };
}
