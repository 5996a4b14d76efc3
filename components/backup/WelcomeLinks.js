import FileInput from "lucide-react-native/icons/file-input";
import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useImportFile } from "../../hooks/backup/useImportFile";
import { spacing } from "../../src/design";
import { Button, Notice } from "../ui";
import EnterCodeSheet from "./EnterCodeSheet";
import ImportPreviewSheet from "./ImportPreviewSheet";

/** The two manual ways to bring an existing journey to this device. */
export default function WelcomeLinks() {
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const { pickTask, preview } = useImportFile();
  return (
    <>
      {pickTask.errorMessage ? <Notice message={pickTask.errorMessage} /> : null}
      <View style={styles.links}>
        <Button
          label="Recovery code"
          icon={KeyRound}
          variant="plain"
          isCompact
          style={styles.link}
          onPress={() => setIsEnteringCode(true)}
        />
        <Button
          label="Import a file"
          icon={FileInput}
          variant="plain"
          isCompact
          style={styles.link}
          isBusy={pickTask.isRunning}
          onPress={pickTask.runTask}
        />
      </View>
      {isEnteringCode ? <EnterCodeSheet onClose={() => setIsEnteringCode(false)} /> : null}
      {preview ? <ImportPreviewSheet {...preview} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
  link: { paddingHorizontal: spacing.sm },
});
