import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { getSyncErrorMessage } from "../../constants/backupMessages";
import { useServices } from "../../context/ServicesContext";
import { copyText } from "../../services/clipboard";
import {
  backupDisabled,
  conflictChanged,
  copyDeclined,
  copyDetached,
  deletionConfirmed,
} from "../../store/backup/backupSlice";
import {
  selectBackup,
  selectBackupStatus,
  selectBackupStatusLabel,
  selectLastSaveLabel,
} from "../../store/backup/selectors";
import { toastShown } from "../../store/toast/toastSlice";
import { useBackupTask } from "./useBackupTask";

function selectDetailedStatus(state) {
  const lastSaveLabel = selectBackupStatus(state) === "pending" ? selectLastSaveLabel(state) : null;
  return [selectBackupStatusLabel(state), lastSaveLabel].filter(Boolean).join(" · ");
}

export function useCloudCopyController() {
  const dispatch = useDispatch();
  const { conflict, errorCode, keyId, mode } = useSelector(selectBackup);
  const [recoveryCode, setRecoveryCode] = useState(null);
  const [sheetName, setSheetName] = useState(null);

  const showCodeTask = useBackupTask(async ({ engine }) => {
    setRecoveryCode(await dispatch(engine.readRecoveryCode()));
    setSheetName("showCode");
  });
  const enableTask = useBackupTask(async ({ engine }) => {
    await dispatch(engine.enableBackup());
    showCodeTask.runTask();
  });

  async function copyRecoveryCode() {
    const isCopied = await copyText(recoveryCode);
    dispatch(toastShown(isCopied ? "Code copied." : "Select the code to copy it."));
  }

  function disableBackup() {
    setSheetName(null);
    dispatch(backupDisabled());
  }

  // A conflict under the current secret would come back at the next sync.
  const canDeclineConflict = mode === "off" || conflict?.keyId !== keyId;
  const syncErrorMessage = errorCode && mode !== "off" ? getSyncErrorMessage(errorCode) : null;

  return {
    hasBackend: useServices().backend !== null,
    mode,
    conflict,
    isDeletionConflict: mode === "deleting" && conflict?.keyId === keyId,
    recoveryCode,
    sheetName,
    statusLabel: useSelector(selectDetailedStatus),
    errorMessage: enableTask.errorMessage ?? showCodeTask.errorMessage ?? syncErrorMessage,
    toggleBackup: (isOn) => (isOn ? enableTask.runTask() : setSheetName("confirmOff")),
    showRecoveryCode: showCodeTask.runTask,
    enterRecoveryCode: () => setSheetName("enterCode"),
    closeSheet: () => setSheetName(null),
    copyRecoveryCode,
    disableBackup,
    reviewCopy: (copy) => dispatch(conflictChanged(copy)),
    declineConflict: canDeclineConflict ? () => dispatch(copyDeclined(conflict.keyId)) : null,
    confirmDeletion: () => dispatch(deletionConfirmed()),
    cancelDeletion: () => dispatch(copyDetached()),
  };
}
