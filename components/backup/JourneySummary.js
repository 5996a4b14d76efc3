import { StyleSheet, View } from "react-native";
import { CHALLENGE_LENGTH_DAYS } from "../../rules/limits";
import { formatDate } from "../../utils/format";
import { Typography } from "../ui";

const SAVED_ON_PATTERN = "'saved' d MMM yyyy".replaceAll(" ", "\u00A0");

export function describeJourney({ title, dayIndex, savedOn }) {
  const dayText = `Day ${dayIndex} of ${CHALLENGE_LENGTH_DAYS}`;
  return {
    name: title ?? "Your journey",
    detail: savedOn ? `${dayText} · ${formatDate(savedOn, SAVED_ON_PATTERN)}` : dayText,
  };
}

export default function JourneySummary({ caption, summary }) {
  const { name, detail } = describeJourney(summary);
  return (
    <View style={styles.texts}>
      {caption ? (
        <Typography variant="small" tone="amberText">
          {caption}
        </Typography>
      ) : null}
      <Typography variant="action">{name}</Typography>
      <Typography variant="detail" tone="textMuted">
        {detail}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
