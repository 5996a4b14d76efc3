import { Image, StyleSheet } from "react-native";
import appIcon from "../../assets/icon.png";
import { layout, radii } from "../../src/design";
import { Card } from "../ui";
import JourneySummary from "./JourneySummary";

export default function JourneyCard({ summary }) {
  return (
    <Card style={styles.card}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <JourneySummary summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row" },
  icon: { borderRadius: radii.md, height: layout.touchTarget, width: layout.touchTarget },
});
