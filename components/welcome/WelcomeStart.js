import CloudOff from "lucide-react-native/icons/cloud-off";
import { Button, Notice, Typography } from "../ui";

export default function WelcomeStart({ hasCheckError, isChecking, onCheckAgain, onStart }) {
  return (
    <>
      {hasCheckError ? (
        <Notice
          icon={CloudOff}
          title="Couldn’t check for a cloud copy"
          message={`If you have one, it’s safe. ${isChecking ? "Checking again…" : "Tap to try again."}`}
          onPress={onCheckAgain}
        />
      ) : (
        <Typography tone="textMuted" align="center">
          Your missions, in your own words, on a trail that forgives. No account needed.
        </Typography>
      )}
      <Button label="Start my challenge" onPress={onStart} />
    </>
  );
}
