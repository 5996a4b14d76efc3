import { router } from "expo-router";
import { useDispatch, useSelector } from "react-redux";
import { copyDeclined } from "../store/backup/backupSlice";
import { selectBackup } from "../store/backup/selectors";
import { toastShown } from "../store/toast/toastSlice";
import { useStoredCopy } from "./backup/useStoredCopy";

export function useWelcomeController() {
  const dispatch = useDispatch();
  const { copy: storedCopy, hasError, isChecking, checkAgain } = useStoredCopy();
  const copy = useSelector((state) => selectBackup(state).conflict) ?? storedCopy;

  function startSetup() {
    if (copy !== null) {
      dispatch(copyDeclined(copy.keyId));
      dispatch(toastShown("Your cloud copy stays as it is. You’ll find it in Settings."));
    }
    router.navigate("/setup/guide");
  }

  return { copy, hasCheckError: hasError, isChecking, checkAgain, startSetup };
}
