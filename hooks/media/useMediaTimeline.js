import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { loadMediaRecords } from "../../store/media/mediaThunks";
import {
  selectCurrentChallengeId,
  selectMediaRecords,
  selectTimeline,
} from "../../store/media/selectors";

/**
 * The media of one challenge, by default the current one, oldest first. It is read on first use.
 * `status` is "loading", "ready" or "error".
 */
export function useMediaTimeline(requestedChallengeId) {
  const dispatch = useDispatch();
  const currentChallengeId = useSelector(selectCurrentChallengeId);
  const challengeId = requestedChallengeId ?? currentChallengeId;
  const status = useSelector((state) => selectMediaRecords(state, challengeId).status);

  useEffect(() => {
    if (challengeId && status === "loading") dispatch(loadMediaRecords(challengeId));
  }, [challengeId, dispatch, status]);

  return {
    challengeId,
    isCurrent: challengeId === currentChallengeId,
    status,
    timeline: useSelector((state) => selectTimeline(state, challengeId)),
    retryLoad: () => dispatch(loadMediaRecords(challengeId)),
  };
}
