import * as Haptics from "expo-haptics";
import { logError } from "./logError";

export const haptics = {
  playTick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(logError),
  playDayDone: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logError),
};
