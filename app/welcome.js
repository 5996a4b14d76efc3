import { router } from "expo-router";
import { Button, Typography } from "../components/ui";
import { WelcomeLayout } from "../components/welcome";

export default function WelcomeScreen() {
  return (
    <WelcomeLayout>
      <Typography tone="textMuted" align="center">
        Your missions, in your own words, on a trail that forgives. No account needed.
      </Typography>
      <Button label="Start my challenge" onPress={() => router.push("/setup/guide")} />
    </WelcomeLayout>
  );
}
