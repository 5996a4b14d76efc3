import CloudFog from "lucide-react-native/icons/cloud-fog";
import { Button, MessagePanel, Screen } from "../ui";

/** The router's error boundary. `retry` renders the route again. */
export default function CrashScreen({ retry }) {
  return (
    <Screen>
      <MessagePanel
        icon={CloudFog}
        level={1}
        title="A patch of fog"
        message="This screen couldn’t be drawn. Your trail and your ticks are safe."
      >
        <Button label="Try again" onPress={retry} />
      </MessagePanel>
    </Screen>
  );
}
