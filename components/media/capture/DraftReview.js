import { Image } from "expo-image";
import { getAspectRatio } from "../../../rules/media/dimensions";
import { TextField } from "../../ui";
import ClipPlayer from "../ClipPlayer";
import FittedFrame from "../FittedFrame";
import { frameStyles } from "../frameStyles";

// Small enough for the note to stay in view above the keyboard.
const MIN_PREVIEW_HEIGHT = 96;

export default function DraftReview({ draft, note, noteError, onChangeNote }) {
  return (
    <>
      <FittedFrame
        aspectRatio={getAspectRatio(draft)}
        minHeight={MIN_PREVIEW_HEIGHT}
        style={frameStyles.frame}
      >
        {draft.type === "video" ? (
          <ClipPlayer uri={draft.uri} hasControls />
        ) : (
          <Image
            source={{ uri: draft.uri }}
            accessible
            accessibilityLabel="Your new photo"
            cachePolicy="none"
            style={frameStyles.fill}
          />
        )}
      </FittedFrame>
      <TextField
        label="Note (optional)"
        placeholder="Anything you’d like to remember?"
        multiline
        value={note}
        error={noteError}
        onChangeText={onChangeNote}
      />
    </>
  );
}
