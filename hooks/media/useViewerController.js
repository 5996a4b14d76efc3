import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectActiveDate } from "../../store/journey/selectors";
import { deleteMedia, updateMediaNote } from "../../store/media/mediaThunks";
import { navigateBack } from "../navigation";
import { useAsyncAction } from "../useAsyncAction";
import { useNoteEditor } from "../useNoteEditor";
import { useMediaTimeline } from "./useMediaTimeline";

export function useViewerController() {
  const dispatch = useDispatch();
  const params = useLocalSearchParams();
  const media = useMediaTimeline(params.challengeId);
  const today = useSelector(selectActiveDate);
  const [isDeleteRequested, setIsDeleteRequested] = useState(false);
  const item = media.timeline.find(({ id }) => id === params.id);
  const goBack = () => navigateBack("/media");

  const [deleteItem, isDeleting] = useAsyncAction(async () => {
    if (await dispatch(deleteMedia(item))) goBack();
  });

  return {
    ...media,
    item,
    selectItem: ({ id }) => router.setParams({ id }),
    noteEditor: useNoteEditor(item?.note ?? "", (text) => dispatch(updateMediaNote(item, text))),
    isDeleteRequested,
    requestDelete: () => setIsDeleteRequested(true),
    cancelDelete: () => setIsDeleteRequested(false),
    deleteItem,
    isDeleting,
    canRetake: media.isCurrent && item?.date === today,
    retakeItem: () => router.replace({ pathname: "/capture", params: { replaceId: item.id } }),
    goBack,
  };
}
