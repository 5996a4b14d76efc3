import { useCaptureController } from "../../../hooks/media/useCaptureController";
import { formatDate } from "../../../utils/format";
import { Button, ConfirmSheet } from "../../ui";
import { formatDayTitle, TYPE_NOUNS } from "../mediaLabels";
import MediaPage from "../MediaPage";
import CameraPanel from "./CameraPanel";
import DraftReview from "./DraftReview";

export default function CaptureLayout() {
  const { day, draft, isSaving, leavePrompt, noteError, ...capture } = useCaptureController();

  const footer = draft ? (
    <>
      <Button
        label={`Save ${TYPE_NOUNS[draft.type]}`}
        disabled={noteError !== null}
        isBusy={isSaving}
        onPress={capture.saveDraft}
      />
      <Button label="Retake" variant="plain" disabled={isSaving} onPress={capture.discardDraft} />
    </>
  ) : null;

  return (
    <MediaPage
      title={formatDayTitle(day)}
      subtitle={formatDate(day.date, "EEEE d MMMM")}
      footer={footer}
      onBack={capture.goBack}
    >
      {draft ? (
        <DraftReview
          draft={draft}
          note={capture.note}
          noteError={noteError}
          onChangeNote={capture.setNote}
        />
      ) : (
        <CameraPanel
          camera={capture.camera}
          overlayItem={capture.overlayItem}
          refusal={capture.refusal}
          isPicking={capture.isPicking}
          onPick={capture.pickFromLibrary}
          onOpenSettings={capture.openSystemSettings}
        />
      )}
      {leavePrompt ? (
        <ConfirmSheet
          title="Leave without saving?"
          message="What you’ve just taken or written here isn’t saved yet."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={leavePrompt.confirmLeave}
          onClose={leavePrompt.cancelLeave}
        />
      ) : null}
    </MediaPage>
  );
}
