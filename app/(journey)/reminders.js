import BellOff from "lucide-react-native/icons/bell-off";
import { ReminderControls } from "../../components/reminders";
import { MessagePanel, Notice, Screen } from "../../components/ui";
import { navigateBack } from "../../hooks/navigation";
import { useRemindersController } from "../../hooks/useRemindersController";

export default function RemindersScreen() {
  const { settings, isAvailable, isDenied, changeSettings, openSystemSettings } =
    useRemindersController();
  return (
    <Screen
      title="Reminders"
      subtitle="They stay quiet once your day is done, and while you rest."
      onBack={() => navigateBack("/settings")}
    >
      {isDenied ? (
        <Notice
          icon={BellOff}
          title="Notifications are off for Cairnlight"
          message="Tap to allow them in your phone’s settings."
          onPress={openSystemSettings}
        />
      ) : null}
      {isAvailable ? (
        <ReminderControls settings={settings} onChange={changeSettings} />
      ) : (
        <MessagePanel
          icon={BellOff}
          title="Reminders live on your phone"
          message="A browser can’t ring once it is closed. Use Cairnlight on iPhone or Android to set them."
        />
      )}
    </Screen>
  );
}
