import { useState } from "react";
import { useDispatch } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { recordPostcard } from "../../store/media/mediaThunks";

const FILE_NAME_PARTS = {
  milestone: "milestone",
  thenNow: "then-and-now",
  forgiven: "forgiven",
  finish: "finish",
};

/**
 * `startShare(postcard)` sets `exportedPostcard`. The screen then renders it at full size and calls
 * `shareView(view)` once it is drawn, or `abortShare(error)` if part of it cannot be.
 */
export function usePostcardShare(challengeId) {
  const dispatch = useDispatch();
  const { loadMediaTools, logError, sharing } = useServices();
  const [exportedPostcard, setExportedPostcard] = useState(null);
  const [erroredPostcard, setErroredPostcard] = useState(null);

  function abortShare(error) {
    logError(error);
    setErroredPostcard(exportedPostcard);
    setExportedPostcard(null);
  }

  async function exportView(view) {
    const { template, dayIndex } = exportedPostcard;
    const fileName = `cairnlight-${FILE_NAME_PARTS[template]}-day-${dayIndex}.png`;
    const { captureView } = await loadMediaTools();
    const { uri, releaseFile } = await captureView(view);
    try {
      await sharing.shareFile({ uri, fileName, mimeType: "image/png" });
    } finally {
      releaseFile();
    }
    await dispatch(recordPostcard(challengeId, exportedPostcard));
    setExportedPostcard(null);
  }

  return {
    exportedPostcard,
    erroredPostcard,
    startShare(postcard) {
      setErroredPostcard(null);
      setExportedPostcard(postcard);
    },
    shareView: (view) => exportView(view).catch(abortShare),
    abortShare,
  };
}
