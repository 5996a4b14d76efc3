import { StyleSheet, View } from "react-native";
import { spacing } from "../../src/design";
import MissionRow from "./MissionRow";

export default function Checklist({ missions, tickedIds, isReadOnly, onToggle }) {
  return (
    <View style={styles.list}>
      {missions.map((mission) => (
        <MissionRow
          key={mission.id}
          mission={mission}
          isTicked={tickedIds.includes(mission.id)}
          isReadOnly={isReadOnly}
          onToggle={onToggle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
