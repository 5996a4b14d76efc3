import { StyleSheet, View } from "react-native";
import { POLICY_COPY } from "../../constants/policies";
import { POLICIES } from "../../rules/challenge/traceJourney";
import { MAX_GRACE_ALLOWANCE } from "../../rules/limits";
import { spacing } from "../../src/design";
import { PolicyVignette } from "../scene";
import { ChoiceChips, RadioCard, Typography } from "../ui";

const ALLOWANCE_OPTIONS = Array.from({ length: MAX_GRACE_ALLOWANCE }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export default function PolicyPicker({
  policy,
  graceAllowance,
  onSelectPolicy,
  onSelectAllowance,
}) {
  const allowancePicker = (
    <View style={styles.allowance}>
      <Typography variant="label" tone="textMuted">
        How many forgiven days?
      </Typography>
      <ChoiceChips
        label="Forgiven days"
        options={ALLOWANCE_OPTIONS}
        value={graceAllowance}
        onChange={onSelectAllowance}
        isStretched
      />
    </View>
  );
  return (
    <View role="radiogroup" aria-label="What a missed day means" style={styles.list}>
      {POLICIES.map((option) => {
        const { name, description } = POLICY_COPY[option];
        const isSelected = option === policy;
        return (
          <RadioCard
            key={option}
            label={`${name}. ${description}`}
            isSelected={isSelected}
            picture={<PolicyVignette policy={option} height={76} />}
            footer={isSelected && option === "grace" ? allowancePicker : null}
            onPress={() => onSelectPolicy(option)}
          >
            <View style={styles.texts}>
              <Typography variant="heading">{name}</Typography>
              <Typography variant="detail" tone="textMuted">
                {description}
              </Typography>
            </View>
          </RadioCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  texts: { flex: 1 },
  allowance: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
});
