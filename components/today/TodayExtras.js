import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Footprints from "lucide-react-native/icons/footprints";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Hourglass from "lucide-react-native/icons/hourglass";
import { Notice } from "../ui";

const TRIAL_END_TITLES = { 2: "Today and tomorrow are free", 1: "Today is your last free day" };

const INVITATION_COPY = {
  sky: {
    icon: CloudSun,
    title: "Walk under your real sky",
    message: "Your own sun, moon and weather.",
  },
  cloudCopy: {
    icon: CloudUpload,
    title: "Keep a cloud copy",
    message: "Encrypted, in case this phone goes astray.",
  },
  reminders: {
    icon: Bell,
    title: "Would a reminder help?",
    message: "It stays quiet once your day is done.",
  },
  health: {
    icon: HeartPulse,
    title: "Count your workouts and water",
    message: "Let your health data suggest ticks.",
  },
};

/** The rows beneath the checklist. None of them can move a mission out from under a finger. */
export default function TodayExtras({ day, trialDaysLeft, invitation }) {
  const trialTitle = TRIAL_END_TITLES[trialDaysLeft];
  return (
    <>
      {day.state === "done" ? (
        <Notice
          icon={Footprints}
          tone="sage"
          title="One more step taken"
          message="Add a note about today, if you like."
          onPress={() => router.navigate(`/trail?date=${day.date}`)}
        />
      ) : null}
      {trialTitle ? (
        <Notice
          icon={Hourglass}
          title={trialTitle}
          message="After that, your trail waits for a plan."
          onPress={() => router.navigate("/paywall")}
        />
      ) : null}
      {invitation ? (
        <Notice
          {...INVITATION_COPY[invitation.id]}
          onPress={invitation.onAccept}
          onDismiss={invitation.onDismiss}
        />
      ) : null}
    </>
  );
}
