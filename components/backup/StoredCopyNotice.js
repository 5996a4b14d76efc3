import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useStoredCopy } from "../../hooks/backup/useStoredCopy";
import { Notice } from "../ui";
import { describeJourney } from "./JourneySummary";

export default function StoredCopyNotice({ onReview }) {
  const { copy } = useStoredCopy();
  if (copy === null) return null;
  const { name, detail } = describeJourney(copy);
  return (
    <Notice
      icon={CloudDownload}
      tone="sage"
      title={`Restore “${name}”`}
      message={detail}
      onPress={() => onReview(copy)}
    />
  );
}
