import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { deleteTemporaryFiles } from "../../store/media/draftThunks";

/** Holds the result of `createDraft`. `date` is the draft's date, or `captureDate` without one. */
export function useDraft(captureDate) {
  const dispatch = useDispatch();
  const { logError } = useServices();
  const [{ resultPromise, draft, draftDate, refusal }, setState] = useState({});

  // Waits for the promise, so the files are deleted even if the screen closes before it resolves.
  useEffect(() => {
    return () => {
      resultPromise?.then(({ draft: oldDraft }) => {
        if (oldDraft) dispatch(deleteTemporaryFiles([oldDraft.uri, oldDraft.thumbnailUri]));
      });
    };
  }, [dispatch, resultPromise]);

  // `captureDate` is that of the render in which the capture began, so it survives midnight.
  async function reviewDraft(capturePromise) {
    const promise = capturePromise.catch((error) => {
      logError(error);
      return { refusal: "cameraError" };
    });
    setState({ resultPromise: promise });
    setState({ resultPromise: promise, draftDate: captureDate, ...(await promise) });
  }

  return {
    draft,
    refusal,
    date: draft ? draftDate : captureDate,
    reviewDraft,
    discardDraft: () => setState({}),
  };
}
