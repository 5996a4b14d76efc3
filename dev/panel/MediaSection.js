import { useDispatch, useSelector } from "react-redux";
import { Typography } from "../../components/ui";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { selectHasChallenge } from "../../store/journey/selectors";
import { addSampleMedia } from "../sampleMedia";
import PanelSection from "./PanelSection";

const ITEM_COUNTS = [12, 750];

export default function MediaSection({ onDone }) {
  const dispatch = useDispatch();
  const hasChallenge = useSelector(selectHasChallenge);
  const [addPictures, isAdding] = useAsyncAction((itemCount) =>
    dispatch(addSampleMedia(itemCount)).then(onDone),
  );
  if (!hasChallenge) return null;

  const actions = ITEM_COUNTS.map((itemCount) => ({
    label: `Add ${itemCount} pictures`,
    onPress: () => addPictures(itemCount),
  }));
  return (
    <PanelSection title="Sample pictures" actions={actions}>
      {isAdding ? <Typography tone="textMuted">Drawing…</Typography> : null}
    </PanelSection>
  );
}
