import { useQueryClient } from "@tanstack/react-query";
import { useDispatch } from "react-redux";
import { getBackupErrorMessage } from "../../constants/backupMessages";
import { toastShown } from "../../store/toast/toastSlice";
import { navigateToToday, useWhileFocused } from "../navigation";
import { useBackupTask } from "./useBackupTask";
import { STORED_COPY_QUERY_KEY } from "./useStoredCopy";

export function useRestoreCopy(copy, preferredSide) {
  const dispatch = useDispatch();
  const returnToToday = useWhileFocused(navigateToToday);
  const queryClient = useQueryClient();

  return useBackupTask(async ({ engine, onProgress }) => {
    try {
      await dispatch(engine.restoreCopy({ copy, preferredSide, onProgress }));
    } catch (error) {
      if (error.code !== "noCopy") throw error;
      // The offer unmounts once the copy is gone, so it cannot show this error itself.
      queryClient.resetQueries({ queryKey: STORED_COPY_QUERY_KEY });
      dispatch(toastShown(getBackupErrorMessage(error)));
      return;
    }
    dispatch(toastShown("Your journey is here, and your cloud copy is on."));
    returnToToday();
  });
}
