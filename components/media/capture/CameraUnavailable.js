import CameraOff from "lucide-react-native/icons/camera-off";
import { Button, MessagePanel } from "../../ui";

/** `onOpenSettings` is null in a browser, which cannot open its own settings. */
export default function CameraUnavailable({ isDenied, isPicking, onPick, onOpenSettings }) {
  const settingsName = onOpenSettings ? "your phone’s settings" : "this site’s browser settings";
  const canOpenSettings = isDenied && Boolean(onOpenSettings);
  return (
    <MessagePanel
      icon={CameraOff}
      title={isDenied ? "The camera is switched off for Cairnlight" : "The camera isn’t available"}
      message={
        isDenied
          ? `Allow it in ${settingsName}, or choose a photo or clip that you already have.`
          : "Another app may be using it. You can still choose a photo or clip that you already have."
      }
    >
      {canOpenSettings ? <Button label="Open settings" onPress={() => onOpenSettings()} /> : null}
      <Button
        label="Choose from library"
        variant={canOpenSettings ? "secondary" : "primary"}
        isBusy={isPicking}
        onPress={onPick}
      />
    </MessagePanel>
  );
}
