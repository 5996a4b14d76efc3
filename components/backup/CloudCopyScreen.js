import { router } from "expo-router";
import Cloud from "lucide-react-native/icons/cloud";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import KeyRound from "lucide-react-native/icons/key-round";
import { NO_BACKEND_MESSAGE } from "../../constants/backupMessages";
import { useCloudCopyController } from "../../hooks/backup/useCloudCopyController";
import { navigateBack } from "../../hooks/navigation";
import {
  Button,
  ConfirmSheet,
  ListGroup,
  ListRow,
  MessagePanel,
  Notice,
  Screen,
  SwitchRow,
} from "../ui";
import CloudCopyFacts from "./CloudCopyFacts";
import ConflictPanel from "./ConflictPanel";
import DeletionPanel from "./DeletionPanel";
import EnterCodeSheet from "./EnterCodeSheet";
import ShowCodeSheet from "./ShowCodeSheet";
import StoredCopyNotice from "./StoredCopyNotice";

const goBack = () => navigateBack("/settings");

export default function CloudCopyScreen() {
  const { conflict, hasBackend, isDeletionConflict, mode, sheetName, ...controller } =
    useCloudCopyController();

  if (!hasBackend) {
    return (
      <Screen title="Cloud copy" onBack={goBack}>
        <MessagePanel icon={CloudOff} title="Everything stays here" message={NO_BACKEND_MESSAGE}>
          <Button label="Export and import" onPress={() => router.replace("/data")} />
        </MessagePanel>
      </Screen>
    );
  }

  return (
    <Screen
      title="Cloud copy"
      subtitle="So your trail can follow you to a new phone."
      onBack={goBack}
    >
      {conflict && !isDeletionConflict ? (
        <ConflictPanel copy={conflict} onDecline={controller.declineConflict} />
      ) : null}
      {isDeletionConflict ? (
        <DeletionPanel
          copy={conflict}
          onKeep={controller.cancelDeletion}
          onDelete={controller.confirmDeletion}
        />
      ) : null}
      <ListGroup>
        <SwitchRow
          icon={Cloud}
          label="Keep a cloud copy"
          description={controller.statusLabel}
          isOn={mode === "on"}
          onChange={controller.toggleBackup}
        />
        {mode === "on" ? (
          <ListRow
            icon={KeyRound}
            label="Show recovery code"
            onPress={controller.showRecoveryCode}
          />
        ) : null}
        <ListRow
          icon={CloudDownload}
          label="Enter a recovery code"
          onPress={controller.enterRecoveryCode}
        />
      </ListGroup>
      {controller.errorMessage ? (
        <Notice icon={CloudOff} message={controller.errorMessage} />
      ) : null}
      {!conflict && mode === "off" ? <StoredCopyNotice onReview={controller.reviewCopy} /> : null}
      <CloudCopyFacts />

      {sheetName === "enterCode" ? <EnterCodeSheet onClose={controller.closeSheet} /> : null}
      {sheetName === "showCode" ? (
        <ShowCodeSheet
          recoveryCode={controller.recoveryCode}
          onCopy={controller.copyRecoveryCode}
          onClose={controller.closeSheet}
        />
      ) : null}
      {sheetName === "confirmOff" ? (
        <ConfirmSheet
          title="Switch off the cloud copy?"
          message="The copy is deleted from the server. Everything on this phone stays as it is."
          confirmLabel="Switch off and delete"
          cancelLabel="Keep it on"
          onConfirm={controller.disableBackup}
          onClose={controller.closeSheet}
        />
      ) : null}
    </Screen>
  );
}
