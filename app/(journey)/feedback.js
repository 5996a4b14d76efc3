import { FeedbackForm } from "../../components/feedback";
import { Screen } from "../../components/ui";
import { navigateBack } from "../../hooks/navigation";

const TITLE = "Feedback";
const closeScreen = () => navigateBack("/settings");

export default function FeedbackScreen() {
  return (
    <FeedbackForm
      title={TITLE}
      onClose={closeScreen}
      fallback={<Screen title={TITLE} onBack={closeScreen} />}
    />
  );
}
