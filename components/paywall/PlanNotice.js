import Hourglass from "lucide-react-native/icons/hourglass";
import { Notice } from "../ui";

const TRIAL_END_TITLES = { 2: "Today and tomorrow are free", 1: "Today is your last free day" };

/** Today's row about the plan: shown on the last two free days and while ticking is locked. */
export default function PlanNotice({ plan, isLocked, onPress }) {
  if (isLocked) {
    return (
      <Notice
        icon={Hourglass}
        title="Your trail is waiting"
        message="Every day is kept. Choose a plan to walk on."
        onPress={onPress}
      />
    );
  }
  const title = TRIAL_END_TITLES[plan.daysLeft];
  return title ? (
    <Notice
      icon={Hourglass}
      title={title}
      message="After that, your trail waits for a plan."
      onPress={onPress}
    />
  ) : null;
}
