import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { View } from "react-native";
import { Button, ListGroup, Notice, RadioRow } from "../ui";

const LOCATE_MESSAGES = {
  denied:
    "Location isn’t allowed for Cairnlight. You can allow it in your device’s settings, or choose a city.",
  unavailable: "Your phone couldn’t find its position just now. Try again, or choose a city.",
};

export default function LocationPicker({
  locationMode,
  manualCity,
  isLocating,
  locateResult,
  openSystemSettings,
  chooseDevice,
  chooseCity,
  chooseOff,
}) {
  const options = [
    {
      mode: "device",
      icon: LocateFixed,
      label: "Where I am",
      description: isLocating ? "Finding you…" : "Approximate, and only while the app is open",
      onPress: chooseDevice,
    },
    {
      mode: "manual",
      icon: MapPin,
      label: "A city",
      description: manualCity ? `${manualCity.name}, ${manualCity.country}` : "Search by name",
      onPress: chooseCity,
    },
    {
      mode: "off",
      icon: SunMoon,
      label: "No location",
      description: "A clear sky that follows your clock",
      onPress: chooseOff,
    },
  ];
  const message = LOCATE_MESSAGES[locateResult];
  return (
    <>
      <View role="radiogroup" aria-label="Location">
        <ListGroup>
          {options.map(({ mode, ...rowProps }) => (
            <RadioRow key={mode} {...rowProps} isSelected={mode === locationMode} />
          ))}
        </ListGroup>
      </View>
      {message ? <Notice message={message} /> : null}
      {locateResult === "denied" && openSystemSettings ? (
        <Button label="Open settings" variant="secondary" onPress={() => openSystemSettings()} />
      ) : null}
    </>
  );
}
