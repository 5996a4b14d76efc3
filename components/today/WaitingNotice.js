import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import Tent from "lucide-react-native/icons/tent";
import { TICK_REFUSAL_MESSAGES } from "../../constants/messages";
import { Notice } from "../ui";

const NOTICES = {
  clock: { icon: CalendarClock, title: "Is the date right?", message: TICK_REFUSAL_MESSAGES.clock },
  locked: {
    icon: Hourglass,
    title: "Your trail is waiting",
    message: "Every day is kept. Choose a plan to walk on.",
    onPress: () => router.navigate("/paywall"),
  },
  rest: {
    icon: Tent,
    title: "A rest day",
    message: "Nothing is asked of you. The trail waits.",
    onPress: () => router.navigate("/rest"),
  },
  other: {
    icon: Tent,
    tone: "sage",
    title: "No hurry today",
    message: "Finish today and it counts. If not, the trail waits.",
  },
};

/** Explains why today waits or cannot be ticked. `reason` is a key of NOTICES. */
export default function WaitingNotice({ reason }) {
  return <Notice {...NOTICES[reason]} />;
}
