import { View } from "react-native";
import summit from "../../scenes/summit";
import { CheckCircle, ListGroup, ListRow } from "../ui";

export default function ScenePicker({ sceneId, onSelect }) {
  return (
    <View role="radiogroup" aria-label="Scene">
      <ListGroup>
        <ListRow
          role="radio"
          label={summit.name}
          aria-checked={sceneId === "summit"}
          accessory={<CheckCircle isChecked={sceneId === "summit"} />}
          onPress={() => onSelect("summit")}
        />
      </ListGroup>
    </View>
  );
}
