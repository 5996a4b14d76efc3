import { useState } from "react";
import { useDispatch } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { useBackupTask } from "./useBackupTask";

export function useRecoveryCodeForm(onFound) {
  const dispatch = useDispatch();
  const [text, setText] = useState("");
  const submitTask = useBackupTask(async ({ engine }) => {
    await dispatch(engine.submitRecoveryCode(text));
    onFound();
  });

  return {
    hasBackend: useServices().backend !== null,
    text,
    submitTask,
    changeText(newText) {
      submitTask.clearError();
      setText(newText);
    },
  };
}
