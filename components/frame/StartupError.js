import CloudFog from "lucide-react-native/icons/cloud-fog";
import { Button, MessagePanel, Screen } from "../ui";

const DEFAULT_COPY = {
  title: "Your journey couldn’t be opened",
  message: "Nothing has been changed or removed. Give it a moment, then try again.",
};

const COPY_BY_CODE = {
  otherTab: {
    title: "Cairnlight is open in another tab",
    message: "Carry on there, or close that tab and try again here.",
  },
  newerVersion: {
    title: "This journey needs a newer Cairnlight",
    message:
      "It was saved by a later version and has been left untouched. Update the app to open it.",
  },
  corruptSettings: {
    title: "Your settings couldn’t be read",
    message:
      "Your trail, ticks and photos are stored separately and are safe. Try again, or carry on with the default settings.",
  },
};

export default function StartupError({ code, onRetry, onResetSettings }) {
  const { title, message } = COPY_BY_CODE[code] ?? DEFAULT_COPY;
  return (
    <Screen>
      <MessagePanel icon={CloudFog} level={1} title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
        {code === "corruptSettings" ? (
          <Button label="Use default settings" variant="secondary" onPress={onResetSettings} />
        ) : null}
      </MessagePanel>
    </Screen>
  );
}
