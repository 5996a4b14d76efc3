import FileArchive from "lucide-react-native/icons/file-archive";
import { formatCount } from "../../utils/format";
import { Sheet } from "../ui";
import JourneyCard from "./JourneyCard";
import SidePicker from "./SidePicker";
import TaskButton from "./TaskButton";

export default function ImportPreviewSheet({
  summary,
  deviceSummary,
  preferredSide,
  importTask,
  onSelectSide,
  onClose,
}) {
  const contents = [
    formatCount(summary.challengeCount, "challenge"),
    formatCount(summary.mediaCount, "picture"),
    formatCount(summary.noteCount, "note"),
  ];
  const footer = (
    <TaskButton
      task={importTask}
      label="Import"
      busyLabel="Importing"
      disabled={preferredSide === null}
    />
  );
  return (
    <Sheet
      title={deviceSummary ? "Which journey carries on?" : "Import this journey?"}
      subtitle={`In the file: ${contents.join(", ")}`}
      footer={footer}
      isBusy={importTask.isRunning}
      onClose={onClose}
    >
      {deviceSummary ? (
        <SidePicker
          snapshotOption={{ icon: FileArchive, caption: "The file", summary }}
          deviceSummary={deviceSummary}
          side={preferredSide}
          disabled={importTask.isRunning}
          onSelect={onSelectSide}
        />
      ) : (
        <JourneyCard summary={summary} />
      )}
    </Sheet>
  );
}
