import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { remindersChanged, selectReminderSettings } from "../store/settings/settingsSlice";

export function useRemindersController() {
  const dispatch = useDispatch();
  const { logError, notifier, openSystemSettings } = useServices();
  const settings = useSelector(selectReminderSettings);
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const permissionQuery = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifier.hasPermission(),
    enabled: notifier !== null,
  });
  const needsPermission = hasRequestedPermission || settings.isReminderOn || settings.isNudgeOn;

  async function changeSettings(changes) {
    if (changes.isReminderOn || changes.isNudgeOn) {
      const isGranted = await notifier.requestPermission().catch(logError);
      await permissionQuery.refetch();
      setHasRequestedPermission(true);
      if (!isGranted) return;
    }
    dispatch(remindersChanged(changes));
  }

  return {
    settings,
    isAvailable: notifier !== null,
    isDenied: needsPermission && permissionQuery.data === false,
    changeSettings,
    openSystemSettings: () => openSystemSettings(),
  };
}
