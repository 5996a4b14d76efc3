import { router } from "expo-router";
import { useDispatch, useSelector } from "react-redux";
import { validateTitle } from "../rules/challenge/title";
import { TITLE_ERROR_MESSAGES } from "../rules/challenge/validationMessages";
import { draftChanged, selectDraft } from "../store/draft/draftSlice";
import { beginChallenge } from "../store/journey/challengeThunks";
import { toastShown } from "../store/toast/toastSlice";
import { navigateBack } from "./navigation";
import { useAsyncAction } from "./useAsyncAction";

export function useSceneSetupController() {
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const titleError = TITLE_ERROR_MESSAGES[validateTitle(draft.title)];

  const [submitDraft, isSubmitting] = useAsyncAction(async () => {
    if (draft.missions.length === 0) {
      dispatch(toastShown("Add at least one mission first."));
      router.dismissTo("/setup/guide");
      return;
    }
    // The root layout's guard removes the set-up screens once the challenge is active.
    await dispatch(beginChallenge({ ...draft, title: draft.title.trim() }));
  });

  return {
    sceneId: draft.sceneId,
    title: draft.title,
    titleError,
    isSubmitting,
    selectScene: (sceneId) => dispatch(draftChanged({ sceneId })),
    changeTitle: (title) => dispatch(draftChanged({ title })),
    goBack: () => navigateBack("/setup/policy"),
    submitDraft,
  };
}
