import { router } from "expo-router";
import MessageSquare from "lucide-react-native/icons/message-square";
import { ListRow } from "../ui";

/** The Settings row that opens the feedback form. */
export default function FeedbackRow() {
  return (
    <ListRow icon={MessageSquare} label="Send feedback" onPress={() => router.push("/feedback")} />
  );
}
