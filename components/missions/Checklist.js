import { StyleSheet, View } from "react-native";
import { listMissionAmounts, sumAmounts } from "../../rules/challenge/amounts";
import { spacing } from "../../src/design";
import MissionRow from "./MissionRow";
import TickableRow from "./TickableRow";

export default function Checklist({ date, missions, tickedIds, amounts, isReadOnly, ...rowProps }) {
  const Row = isReadOnly ? MissionRow : TickableRow;
  return (
    <View style={styles.list}>
      {missions.map((mission) => (
        <Row
          key={mission.id}
          {...rowProps}
          mission={mission}
          date={date}
          isTicked={tickedIds.includes(mission.id)}
          amountTotal={sumAmounts(listMissionAmounts(amounts, mission, date))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
