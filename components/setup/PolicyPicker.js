import { StyleSheet, View } from "react-native";
import { POLICY_COPY } from "../../constants/policies";
import { useThemedStyles } from "../../context/AppearanceContext";
import { POLICIES } from "../../rules/challenge/traceJourney";
import { MAX_GRACE_ALLOWANCE } from "../../rules/limits";
import { spacing } from "../../src/design";
import { PolicyVignette } from "../scene";
import { Card, CheckCircle, ChoiceChips, Touchable, Typography } from "../ui";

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
  const styles = useThemedStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label="What a missed day means" style={styles.list}>
      {POLICIES.map((option) => {
        const { name, description } = POLICY_COPY[option];
        const isSelected = option === policy;
        return (
          <Card key={option} isPadded={false} style={[styles.card, isSelected && styles.selected]}>
            <Touchable
              role="radio"
              label={`${name}. ${description}`}
              aria-checked={isSelected}
              onPress={() => onSelectPolicy(option)}
            >
              <PolicyVignette policy={option} height={76} />
              <View style={styles.summary}>
                <View style={styles.texts}>
                  <Typography variant="heading">{name}</Typography>
                  <Typography variant="detail" tone="textMuted">
                    {description}
                  </Typography>
                </View>
                <CheckCircle isChecked={isSelected} />
              </View>
            </Touchable>
            {isSelected && option === "grace" ? (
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
            ) : null}
          </Card>
        );
      })}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    list: { gap: spacing.md },
    card: { borderColor: colors.card, borderWidth: 2, overflow: "hidden" },
    selected: { borderColor: colors.sage },
    summary: { alignItems: "center", flexDirection: "row", gap: spacing.md, padding: spacing.md },
    texts: { flex: 1 },
    allowance: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  });
}
