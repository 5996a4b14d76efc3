import CloudOff from "lucide-react-native/icons/cloud-off";
import Send from "lucide-react-native/icons/send";
import { StyleSheet } from "react-native";
import { useFeedbackController } from "../../hooks/useFeedbackController";
import { formatCount } from "../../utils/format";
import { Button, ListGroup, MessagePanel, Notice, Screen, SwitchRow, TextField } from "../ui";
import DiagnosticsList from "./DiagnosticsList";

export default function FeedbackForm({ title, onClose }) {
  const feedback = useFeedbackController({ onClose });

  if (!feedback.isAvailable) {
    return (
      <Screen title={title} onBack={onClose}>
        <MessagePanel
          icon={CloudOff}
          title="Feedback isn’t available"
          message="This version of the app has no server to send it to. Your challenge works as usual."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      subtitle="What’s working, and what could be better?"
      onBack={onClose}
      footer={<Button label="Send" isBusy={feedback.isSubmitting} onPress={feedback.submitForm} />}
    >
      {feedback.queuedCount > 0 ? (
        <Notice
          icon={Send}
          title={`${formatCount(feedback.queuedCount, "message")} waiting to be sent`}
          message="The app keeps trying by itself."
        />
      ) : null}
      <TextField {...feedback.textFieldProps} label="Your message" multiline style={styles.input} />
      <ListGroup footer="These details are sent only with the switch on. Your missions, notes, photos and health data are never included.">
        <SwitchRow
          label="Include diagnostics"
          isOn={feedback.includesDiagnostics}
          onChange={feedback.setIncludesDiagnostics}
        />
        <DiagnosticsList diagnostics={feedback.diagnostics} />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Long text scrolls inside the field, which keeps its error message on screen.
  input: { maxHeight: 280, minHeight: 160 },
});
