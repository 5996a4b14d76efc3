import { StyleSheet, View } from "react-native";
import { spacing } from "../../src/design";
import ChoiceChips from "./ChoiceChips";
import ListGroup from "./ListGroup";

/** ChoiceChips in a titled card. */
export default function ChoiceGroup({ title, ...chipProps }) {
  return (
    <ListGroup title={title}>
      <View style={styles.options}>
        <ChoiceChips label={title} isStretched {...chipProps} />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  options: { padding: spacing.md },
});
