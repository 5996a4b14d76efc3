import Signpost from "lucide-react-native/icons/signpost";
import { Button, MessagePanel, Screen } from "../components/ui";
import { navigateToToday } from "../hooks/navigation";

export default function NotFoundScreen() {
  return (
    <Screen>
      <MessagePanel
        icon={Signpost}
        level={1}
        title="This path isn’t on the map"
        message="That link doesn’t lead anywhere in Cairnlight."
      >
        <Button label="Back to the trail" onPress={navigateToToday} />
      </MessagePanel>
    </Screen>
  );
}
