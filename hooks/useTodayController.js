import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { selectPlan } from "../store/access/selectors";
import {
  selectChallenge,
  selectDateMarks,
  selectDays,
  selectActiveDate,
  selectTickRefusal,
  selectTrace,
  selectTrail,
} from "../store/journey/selectors";
import { useInvitation } from "./useInvitation";
import { useMissDialog } from "./useMissDialog";
import { usePaywallPrompt } from "./usePaywallPrompt";
import { useSky } from "./useSky";
import { useTabPreload } from "./useTabPreload";
import { useTimeZoneReload } from "./useTimeZoneReload";

// Long enough for the walker's last step to play before the finish screen covers it.
const FINISH_DELAY_MS = 1400;

function selectWaitingReason(state) {
  const date = selectActiveDate(state);
  const refusal = selectTickRefusal(state, date);
  if (refusal === "clock" || refusal === "locked") return refusal;
  if (refusal !== null || selectDays(state).at(-1).state !== "waiting") return null;
  return selectDateMarks(state).rest.includes(date) ? "rest" : "other";
}

export function useTodayController() {
  const isFocused = useIsFocused();
  const date = useSelector(selectActiveDate);
  const status = useSelector((state) => selectTrace(state).status);
  const waitingReason = useSelector(selectWaitingReason);
  const tickRefusal = useSelector((state) => selectTickRefusal(state, date));
  const isFinishShown = useSelector((state) =>
    selectDateMarks(state).finishShown.some((shownDate) => shownDate <= date),
  );
  const missDialog = useMissDialog();
  const canPrompt = isFocused && missDialog === null;
  const isFinishDue = canPrompt && status === "completed" && !isFinishShown;

  // Today holds no unsaved note or photo that a reload could discard.
  useTimeZoneReload(isFocused);
  useTabPreload("trail", isFocused);
  usePaywallPrompt(date, canPrompt && waitingReason === "locked");

  useEffect(() => {
    if (!isFinishDue) return undefined;
    const timeoutId = setTimeout(() => router.navigate("/finish"), FINISH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isFinishDue]);

  const day = useSelector(selectDays).at(-1);
  return {
    date,
    day,
    scene: {
      sceneId: useSelector(selectChallenge).sceneId,
      trail: useSelector(selectTrail),
      dayIndex: day.dayIndex,
      sky: useSky(),
      isFocused,
    },
    isActive: status === "active",
    hasChecklist: tickRefusal === null || tickRefusal === "locked",
    waitingReason,
    trialDaysLeft: useSelector(selectPlan).daysLeft,
    invitation: useInvitation(),
    missDialog: isFocused ? missDialog : null,
  };
}
