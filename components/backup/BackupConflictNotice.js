import { router } from "expo-router";
import Cloud from "lucide-react-native/icons/cloud";
import { useSelector } from "react-redux";
import { selectHasBackupConflict } from "../../store/backup/selectors";
import { Notice } from "../ui";

export default function BackupConflictNotice() {
  if (!useSelector(selectHasBackupConflict)) return null;
  return (
    <Notice
      icon={Cloud}
      title="Your cloud copy differs from this phone"
      message="Nothing changes until you choose."
      onPress={() => router.navigate("/cloud-copy")}
    />
  );
}
