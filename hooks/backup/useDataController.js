import { useDispatch } from "react-redux";
import { useBackupTask } from "./useBackupTask";
import { useImportFile } from "./useImportFile";

export function useDataController() {
  const dispatch = useDispatch();
  return {
    ...useImportFile(),
    exportTask: useBackupTask(({ engine, onProgress }) =>
      dispatch(engine.exportJourney({ onProgress })),
    ),
    csvTask: useBackupTask(({ engine }) => dispatch(engine.exportDaysCsv())),
  };
}
