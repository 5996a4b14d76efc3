import { useSelector } from "react-redux";
import { isPhotoDay } from "../../rules/challenge/photoSchedule";
import { selectChallenge, selectTickRefusal } from "../../store/journey/selectors";
import { selectOpenPhotoMissionId } from "../../store/media/selectors";
import { openCapture, openViewer } from "./mediaNavigation";
import { useMediaTimeline } from "./useMediaTimeline";

function selectIsPhotoDue(state, day) {
  if (selectTickRefusal(state, day.date) !== null) return false;
  return (
    isPhotoDay(selectChallenge(state).photoSchedule, day) ||
    selectOpenPhotoMissionId(state, day.date) !== null
  );
}

/** The media of one `date`. `onNavigate`, if given, runs before each navigation. */
export function useDayMedia({ challengeId, date, onNavigate }) {
  const { isCurrent, status, timeline } = useMediaTimeline(challengeId);
  return {
    items: timeline.filter((item) => item.date === date),
    canAdd: isCurrent && status === "ready",
    addMedia() {
      onNavigate?.();
      openCapture({ date });
    },
    openItem(item) {
      onNavigate?.();
      openViewer(item);
    },
  };
}

export function usePhotoSlot({ date, dayIndex }) {
  const { canAdd, items, ...actions } = useDayMedia({ date });
  const isEmpty = canAdd && items.length === 0;
  const isPhotoDue = useSelector((state) => isEmpty && selectIsPhotoDue(state, { date, dayIndex }));
  return { items, isPhotoDue, ...actions };
}
