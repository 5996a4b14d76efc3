import { useDispatch } from "react-redux";
import { loadSampleJourney, SAMPLE_JOURNEYS } from "../sampleJourneys";
import PanelSection from "./PanelSection";

export default function SampleSection({ onDone }) {
  const dispatch = useDispatch();
  const actions = SAMPLE_JOURNEYS.map(({ label, options }) => ({
    label,
    onPress: () => dispatch(loadSampleJourney(options)).then(onDone),
  }));
  return <PanelSection title="Replace with a sample journey" actions={actions} />;
}
