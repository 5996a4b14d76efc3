import Leaf from "lucide-react-native/icons/leaf";
import ListChecks from "lucide-react-native/icons/list-checks";
import Mountain from "lucide-react-native/icons/mountain";
import Pencil from "lucide-react-native/icons/pencil";
import { POLICY_COPY } from "../../constants/policies";
import { getSceneName } from "../../scenes/catalog";
import { ListGroup, ListRow } from "../ui";
import LinkRow from "./LinkRow";

export default function ChallengeGroup({ challenge, isActive, onRename }) {
  return (
    <ListGroup title="Your challenge">
      <ListRow icon={Pencil} label="Name" value={challenge.title} onPress={onRename} />
      {isActive ? (
        <LinkRow icon={ListChecks} label="Missions and photo days" href="/missions" />
      ) : null}
      <LinkRow
        icon={Mountain}
        label="Scene"
        value={getSceneName(challenge.sceneId)}
        href="/scene"
      />
      <ListRow icon={Leaf} label="A missed day" value={POLICY_COPY[challenge.policy].name} />
    </ListGroup>
  );
}
