import PencilLine from "lucide-react-native/icons/pencil-line";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useViewerController } from "../../hooks/media/useViewerController";
import { getAspectRatio } from "../../rules/media/dimensions";
import { spacing } from "../../src/design";
import { formatDate } from "../../utils/format";
import { NoteForm } from "../notes";
import { Button, ConfirmSheet, RoundButton, Sheet, Typography } from "../ui";
import Filmstrip from "./Filmstrip";
import FittedFrame from "./FittedFrame";
import { frameStyles } from "./frameStyles";
import MediaContent from "./MediaContent";
import MediaFallback from "./MediaFallback";
import { formatDayTitle, TYPE_NOUNS } from "./mediaLabels";
import MediaPage from "./MediaPage";

export default function ViewerLayout() {
  const { item, noteEditor, timeline, ...viewer } = useViewerController();
  const noteInputRef = useRef(null);

  if (!item) {
    // A deleted item leaves the store just before this screen closes.
    const status = viewer.isDeleteRequested ? "loading" : viewer.status;
    return (
      <MediaPage title="Media" onBack={viewer.goBack}>
        <MediaFallback
          status={status}
          title="This one isn’t here"
          message="It may have been deleted. Go back to see the others."
          onRetry={viewer.retryLoad}
        />
      </MediaPage>
    );
  }

  const noun = TYPE_NOUNS[item.type];
  return (
    <MediaPage
      title={formatDayTitle(item)}
      subtitle={formatDate(item.date, "EEEE d MMMM yyyy")}
      headerRight={
        <RoundButton icon={Trash} label={`Delete ${noun}`} onPress={viewer.requestDelete} />
      }
      onBack={viewer.goBack}
    >
      <FittedFrame aspectRatio={getAspectRatio(item)} minHeight={320} style={frameStyles.frame}>
        <MediaContent item={item} hasControls />
      </FittedFrame>
      {item.note ? (
        <Typography variant="quote" align="center">
          {item.note}
        </Typography>
      ) : null}
      {timeline.length > 1 ? (
        <Filmstrip
          label="All photos and clips"
          items={timeline}
          selectedItem={item}
          onSelect={viewer.selectItem}
        />
      ) : null}
      <View style={styles.actions}>
        <Button
          label={item.note ? "Edit note" : "Add a note"}
          icon={PencilLine}
          variant="secondary"
          isCompact
          onPress={noteEditor.startEditing}
        />
        {viewer.canRetake ? (
          <Button
            label="Retake"
            icon={RotateCcw}
            variant="secondary"
            isCompact
            onPress={viewer.retakeItem}
          />
        ) : null}
      </View>
      {noteEditor.isEditing ? (
        <Sheet title="Your note" initialFocusRef={noteInputRef} {...noteEditor.sheetProps}>
          <NoteForm ref={noteInputRef} editor={noteEditor} />
        </Sheet>
      ) : null}
      {viewer.isDeleteRequested ? (
        <ConfirmSheet
          title={`Delete this ${noun}?`}
          message="It goes for good, along with its note. The day’s ticks stay as they are."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          isBusy={viewer.isDeleting}
          onConfirm={viewer.deleteItem}
          onClose={viewer.cancelDelete}
        />
      ) : null}
    </MediaPage>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, justifyContent: "center" },
});
