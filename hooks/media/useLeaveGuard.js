import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

/** While `isEnabled`, intercepts leaving the screen. Returns null until it has. */
export function useLeaveGuard(isEnabled) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  return {
    confirmLeave: () => navigation.dispatch(blockedAction),
    cancelLeave: () => setBlockedAction(null),
  };
}
