import { StyleSheet, View } from "react-native";
import { POLICY_COPY } from "../../constants/policies";
import { usePolicyController } from "../../hooks/usePolicyController";
import { POLICIES } from "../../rules/challenge/traceJourney";
import { inferPolicy } from "../../rules/guide/inferPolicy";
import { MAX_GRACE_ALLOWANCE } from "../../rules/limits";
import { spacing } from "../../src/design";
import { formatCount } from "../../utils/format";
import { PolicyVignette } from "../scene";
import { Card, ChoiceChips, Typography } from "../ui";
import ResultSection from "./ResultSection";

const POLICY_OPTIONS = POLICIES.map((value) => ({ value, label: POLICY_COPY[value].name }));

function describePolicy(policy, graceAllowance) {
  if (policy !== "grace") return POLICY_COPY[policy].description;
  return `${formatCount(graceAllowance, "forgiven day")}. You can choose from 1 to ${MAX_GRACE_ALLOWANCE} on the next screen.`;
}

export default function PolicyResult({ answerText }) {
  const { policy, graceAllowance, selectPolicy } = usePolicyController();
  const isAnswerUnclear = answerText.trim() !== "" && inferPolicy(answerText).policy === null;
  return (
    <ResultSection title="When you miss a day" isAnswerUnclear={isAnswerUnclear}>
      <Card isPadded={false} style={styles.card}>
        <PolicyVignette policy={policy} height={76} />
        <View style={styles.choice}>
          <ChoiceChips
            label="When you miss a day"
            options={POLICY_OPTIONS}
            value={policy}
            onChange={selectPolicy}
            isStretched
          />
          <Typography variant="detail" tone="textMuted" aria-live="polite">
            {describePolicy(policy, graceAllowance)}
          </Typography>
        </View>
      </Card>
    </ResultSection>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  choice: { gap: spacing.md, padding: spacing.md },
});
