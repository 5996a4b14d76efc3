import FileArchive from "lucide-react-native/icons/file-archive";
import FileInput from "lucide-react-native/icons/file-input";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useDataController } from "../../hooks/backup/useDataController";
import { navigateBack } from "../../hooks/navigation";
import { ListGroup, ListRow, Notice, Screen } from "../ui";
import ImportPreviewSheet from "./ImportPreviewSheet";
import { formatBusyLabel } from "./TaskButton";

export default function DataScreen() {
  const { csvTask, exportTask, pickTask, preview } = useDataController();
  const isBusy = [csvTask, exportTask, pickTask].some(({ isRunning }) => isRunning);
  const exportErrorMessage = exportTask.errorMessage ?? csvTask.errorMessage;

  function getRowProps(task, description, busyLabel) {
    return {
      description: task.isRunning ? formatBusyLabel(busyLabel, task) : description,
      disabled: isBusy,
      onPress: task.runTask,
    };
  }

  return (
    <Screen
      title="Export and import"
      subtitle="Your journey is yours to take anywhere."
      onBack={() => navigateBack("/settings")}
    >
      <ListGroup
        title="Export"
        footer="Exported files aren’t encrypted, so keep them somewhere private. Figures from your health store are left out."
      >
        <ListRow
          icon={FileArchive}
          label="Export my journey"
          {...getRowProps(exportTask, "One file, with photos and clips", "Packing")}
        />
        <ListRow
          icon={FileSpreadsheet}
          label="Export days as CSV"
          {...getRowProps(csvTask, "For a spreadsheet", "Writing")}
        />
      </ListGroup>
      {exportErrorMessage ? <Notice message={exportErrorMessage} /> : null}
      <ListGroup title="Import">
        <ListRow
          icon={FileInput}
          label="Import a file"
          {...getRowProps(pickTask, "You’ll see a preview first", "Reading")}
        />
      </ListGroup>
      {pickTask.errorMessage ? <Notice message={pickTask.errorMessage} /> : null}
      {preview ? <ImportPreviewSheet {...preview} /> : null}
    </Screen>
  );
}
