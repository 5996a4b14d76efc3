import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Images from "lucide-react-native/icons/images";
import Lock from "lucide-react-native/icons/lock";
import { ListGroup, ListRow } from "../ui";

export default function CloudCopyFacts() {
  return (
    <ListGroup title="How it works">
      <ListRow
        icon={Images}
        label="Your whole journey"
        description="Missions, days, notes, photos and clips, saved as you go."
      />
      <ListRow
        icon={Lock}
        label="Only you can open it"
        description="It’s encrypted on this phone, and the key never reaches the server."
      />
      <ListRow
        icon={HeartPulse}
        label="Health data stays here"
        description="The tick is copied. The figures are not."
      />
    </ListGroup>
  );
}
