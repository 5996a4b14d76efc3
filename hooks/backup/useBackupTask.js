import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { loadBackupEngine } from "../../backup/loadBackupEngine";
import { getBackupErrorMessage } from "../../constants/backupMessages";
import { useServices } from "../../context/ServicesContext";

/** Runs `task({ engine, onProgress })` on request, and tracks its progress and error. */
export function useBackupTask(task) {
  const { logError } = useServices();
  const [percentage, setPercentage] = useState(null);
  const { error, isPending, mutate, reset } = useMutation({
    mutationFn: async () => task({ engine: await loadBackupEngine(), onProgress: setPercentage }),
    onError: (taskError) => logError(taskError),
    onSettled: () => setPercentage(null),
  });

  return {
    isRunning: isPending,
    percentage,
    errorMessage: error && getBackupErrorMessage(error),
    clearError: () => error && reset(),
    runTask() {
      if (!isPending) mutate();
    },
  };
}
