import { openURL } from "expo-linking";
import { router } from "expo-router";
import { LocationPicker, SkyPreview } from "../../components/location";
import { Button, ChoiceGroup, Screen } from "../../components/ui";
import { navigateBack } from "../../hooks/navigation";
import { useSkyController } from "../../hooks/useSkyController";

const UNIT_OPTIONS = [
  { value: "celsius", label: "Celsius" },
  { value: "fahrenheit", label: "Fahrenheit" },
];

export default function SkyScreen() {
  const { sky, sceneId, changeUnit, ...locationProps } = useSkyController();
  const credit = sky.weather?.credit;
  return (
    <Screen
      title="Your real sky"
      subtitle="The sun, moon and weather where you are."
      onBack={() => navigateBack("/settings")}
    >
      <SkyPreview sceneId={sceneId} sky={sky} />
      <LocationPicker {...locationProps} chooseCity={() => router.navigate("/city")} />
      <ChoiceGroup
        title="Temperature"
        options={UNIT_OPTIONS}
        value={sky.temperatureUnit}
        onChange={changeUnit}
      />
      {credit ? (
        <Button
          role="link"
          label={credit.text}
          variant="plain"
          isCompact
          onPress={() => openURL(credit.url)}
        />
      ) : null}
    </Screen>
  );
}
