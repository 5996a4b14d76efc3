import Camera from "lucide-react-native/icons/camera";
import { useDayMedia } from "../../hooks/media/useDayMedia";
import { Card, ListRow } from "../ui";
import ThumbnailRow from "./ThumbnailRow";

export default function DayMedia({ challengeId, date, onNavigate }) {
  const { addMedia, canAdd, items, openItem } = useDayMedia({ challengeId, date, onNavigate });

  if (items.length > 0) {
    return (
      <ThumbnailRow
        title="Photos and clips"
        items={items}
        onAdd={canAdd ? addMedia : null}
        onOpen={openItem}
      />
    );
  }
  if (!canAdd) return null;
  return (
    <Card isPadded={false}>
      <ListRow icon={Camera} label="Add a photo or clip" onPress={addMedia} />
    </Card>
  );
}
