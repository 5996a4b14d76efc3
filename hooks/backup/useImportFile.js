import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { toastShown } from "../../store/toast/toastSlice";
import { navigateToToday, useWhileFocused } from "../navigation";
import { useBackupTask } from "./useBackupTask";
import { useDeviceSummary } from "./useDeviceSummary";

/** Picks an export file, holds it for the preview, and imports it. */
export function useImportFile() {
  const dispatch = useDispatch();
  const returnToToday = useWhileFocused(navigateToToday);
  const deviceSummary = useDeviceSummary();
  const [archive, setArchive] = useState(null);
  const [selectedSide, setSelectedSide] = useState(null);
  const preferredSide = deviceSummary === null ? "snapshot" : selectedSide;

  useEffect(() => () => archive?.release(), [archive]);

  const importTask = useBackupTask(async ({ engine, onProgress }) => {
    await dispatch(engine.importJourney({ archive, preferredSide, onProgress }));
    dispatch(toastShown("Your journey has been imported."));
    returnToToday();
  });
  const pickTask = useBackupTask(async ({ engine }) => {
    setArchive(await dispatch(engine.pickImportFile()));
  });

  function closePreview() {
    importTask.clearError();
    setSelectedSide(null);
    setArchive(null);
  }

  return {
    pickTask,
    preview: archive && {
      summary: archive.summary,
      deviceSummary,
      preferredSide,
      importTask,
      onSelectSide: setSelectedSide,
      onClose: closePreview,
    },
  };
}
