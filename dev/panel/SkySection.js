import { useDispatch } from "react-redux";
import { changeLocation } from "../../store/sky/skyThunks";
import { movableClock, setClock } from "../movableClock";
import PanelSection from "./PanelSection";

const CITIES = [
  { name: "London", region: "England", country: "United Kingdom", lat: 51.51, lon: -0.13 },
  { name: "Sydney", region: "New South Wales", country: "Australia", lat: -33.87, lon: 151.21 },
  { name: "Tromsø", region: "Troms", country: "Norway", lat: 69.65, lon: 18.96 },
  { name: "Quito", region: "Pichincha", country: "Ecuador", lat: -0.23, lon: -78.52 },
];
const HOURS = [0, 6, 8, 12, 15, 17, 19, 22];

export default function SkySection({ onDone }) {
  const dispatch = useDispatch();

  function setHour(hour) {
    onDone();
    setClock(new Date(movableClock.now().setHours(hour, 0, 0, 0)));
  }

  const cityActions = CITIES.map((manualCity) => ({
    label: manualCity.name,
    onPress: () => dispatch(changeLocation({ locationMode: "manual", manualCity })),
  }));
  const hourActions = HOURS.map((hour) => ({ label: `${hour}:00`, onPress: () => setHour(hour) }));
  return <PanelSection title="Place and hour" actions={[...cityActions, ...hourActions]} />;
}
