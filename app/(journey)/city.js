import { CityResults } from "../../components/location";
import { Notice, Screen, TextField, Typography } from "../../components/ui";
import { navigateBack } from "../../hooks/navigation";
import { useCityController } from "../../hooks/useCityController";

export default function CityScreen() {
  const search = useCityController();
  return (
    <Screen title="Choose a city" onBack={() => navigateBack("/sky")}>
      <TextField
        label="City or town"
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        value={search.query}
        onChangeText={search.changeQuery}
      />
      {search.hasLoadError ? (
        <Notice
          title="The list of cities couldn’t be read"
          message="Tap to try again."
          onPress={search.reloadIndex}
        />
      ) : null}
      {search.hasNoMatch ? (
        <Notice message="That place isn’t on our list. Try the nearest larger town: its sky is much the same." />
      ) : null}
      <CityResults cities={search.cities} onSelect={search.chooseCity} />
      <Typography variant="small" tone="textMuted" align="center">
        Searched on your phone. City data adapted from GeoNames, CC BY 4.0.
      </Typography>
    </Screen>
  );
}
