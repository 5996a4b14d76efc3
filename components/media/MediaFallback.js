import Images from "lucide-react-native/icons/images";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { Button, MessagePanel } from "../ui";

/** The loading or error state for `status`, or, once it is "ready", `title` and `message`. */
export default function MediaFallback({ status, title, message, onRetry }) {
  const colors = useColors();
  if (status === "loading") {
    return <ActivityIndicator aria-label="Loading" color={colors.outline} style={styles.spinner} />;
  }
  if (status === "ready") return <MessagePanel icon={Images} title={title} message={message} />;
  return (
    <MessagePanel
      icon={Images}
      title="This didn’t open just now"
      message="Your photos, clips and postcards are untouched."
    >
      <Button label="Try again" onPress={onRetry} />
    </MessagePanel>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
