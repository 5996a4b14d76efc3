import { ArticleSections } from "../components/settings";
import { Screen } from "../components/ui";
import { TERMS_SECTIONS } from "../constants/legal";
import { navigateBack } from "../hooks/navigation";

export default function TermsRoute() {
  return (
    <Screen title="Terms" onBack={() => navigateBack("/")}>
      <ArticleSections sections={TERMS_SECTIONS} />
    </Screen>
  );
}
