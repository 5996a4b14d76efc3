import { StyleSheet, View } from "react-native";
import { Card, Typography } from "../ui";

export default function Figures({ statistics: { walkedDayCount, longestRunLength, tickCount } }) {
  const figures = [
    { value: walkedDayCount, label: walkedDayCount === 1 ? "day walked" : "days walked" },
    { value: longestRunLength, label: "longest run" },
    { value: tickCount, label: tickCount === 1 ? "mission done" : "missions done" },
  ];
  return (
    <Card style={styles.row}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.figure}
        >
          <Typography variant="title">{value}</Typography>
          <Typography variant="small" tone="textMuted">
            {label}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  figure: { alignItems: "center", flexGrow: 1 },
});
