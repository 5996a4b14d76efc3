import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { getNoteError } from "../../rules/challenge/notes";
import { selectActiveDate } from "../../store/journey/selectors";
import { createDraft, pickDraft } from "../../store/media/draftThunks";
import { deleteMedia } from "../../store/media/mediaThunks";
import { saveMedia } from "../../store/media/saveThunks";
import { selectDayIndexOnDate } from "../../store/media/selectors";
import { navigateBack } from "../navigation";
import { useAsyncAction } from "../useAsyncAction";
import { useCamera } from "./useCamera";
import { useDraft } from "./useDraft";
import { useLeaveGuard } from "./useLeaveGuard";
import { useMediaTimeline } from "./useMediaTimeline";

/** `requestedDate` if it was an earlier day of the challenge on opening, else always today. */
function useCaptureDate(requestedDate) {
  const today = useSelector(selectActiveDate);
  const isKnownDate = useSelector((state) => selectDayIndexOnDate(state, requestedDate) !== null);
  const [earlierDate] = useState(isKnownDate && requestedDate < today ? requestedDate : null);
  return earlierDate ?? today;
}

export function useCaptureController() {
  const dispatch = useDispatch();
  const { openSystemSettings } = useServices();
  const params = useLocalSearchParams();
  const { timeline } = useMediaTimeline();
  const replacedItem = timeline.find(({ id }) => id === params.replaceId);
  const captureDate = useCaptureDate(params.date);
  const { date, discardDraft, draft, refusal, reviewDraft } = useDraft(captureDate);
  const [note, setNote] = useState(replacedItem?.note ?? "");
  const [isSaved, setIsSaved] = useState(false);

  const camera = useCamera((assetPromise) =>
    reviewDraft(assetPromise.then((asset) => dispatch(createDraft(asset)))),
  );
  const [pickFromLibrary, isPicking] = useAsyncAction(() => reviewDraft(dispatch(pickDraft())));
  const [saveDraft, isSaving] = useAsyncAction(async () => {
    if (!(await dispatch(saveMedia({ draft, date, note })))) return;
    if (replacedItem?.date === date) await dispatch(deleteMedia(replacedItem));
    setIsSaved(true);
  });
  const leavePrompt = useLeaveGuard(Boolean(draft || note) && !isSaved);

  // Runs after the render that disables the leave guard.
  useEffect(() => {
    if (isSaved) navigateBack("/media");
  }, [isSaved]);

  return {
    day: { date, dayIndex: useSelector((state) => selectDayIndexOnDate(state, date)) },
    camera,
    overlayItem: timeline.find(({ id }) => id !== params.replaceId),
    refusal,
    pickFromLibrary,
    isPicking,
    openSystemSettings,
    draft,
    note,
    noteError: getNoteError(note),
    setNote,
    saveDraft,
    isSaving: isSaving || isSaved,
    discardDraft,
    leavePrompt,
    goBack: () => navigateBack("/media"),
  };
}
