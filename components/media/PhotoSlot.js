import Camera from "lucide-react-native/icons/camera";
import { memo } from "react";
import { usePhotoSlot } from "../../hooks/media/useDayMedia";
import { Card, ListRow } from "../ui";
import ThumbnailRow from "./ThumbnailRow";

function PhotoSlot({ date, dayIndex }) {
  const { addMedia, isPhotoDue, items, openItem } = usePhotoSlot({ date, dayIndex });

  if (items.length > 0) {
    return <ThumbnailRow title="Saved today" items={items} onAdd={addMedia} onOpen={openItem} />;
  }
  if (!isPhotoDue) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        icon={Camera}
        label="Add today’s photo"
        description="Or a short clip, for your eyes only"
        onPress={addMedia}
      />
    </Card>
  );
}

export default memo(PhotoSlot);
