import { ArticleSections } from "../components/settings";
import { Screen } from "../components/ui";
import { PRIVACY_SECTIONS } from "../constants/legal";
import { navigateBack } from "../hooks/navigation";

export default function PrivacyRoute() {
  return (
    <Screen title="Privacy" subtitle="Your journey is yours." onBack={() => navigateBack("/")}>
      <ArticleSections sections={PRIVACY_SECTIONS} />
    </Screen>
  );
}
