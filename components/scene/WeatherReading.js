import Cloud from "lucide-react-native/icons/cloud";
import CloudFog from "lucide-react-native/icons/cloud-fog";
import CloudHail from "lucide-react-native/icons/cloud-hail";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import CloudMoon from "lucide-react-native/icons/cloud-moon";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSnow from "lucide-react-native/icons/cloud-snow";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import { StyleSheet, View } from "react-native";
import { formatTemperature } from "../../rules/sky/temperature";
import { spacing } from "../../src/design";
import { Typography } from "../ui";

const PRECIPITATION_SYMBOLS = {
  rain: { name: "Rain", Icon: CloudRain },
  sleet: { name: "Sleet", Icon: CloudHail },
  snow: { name: "Snow", Icon: CloudSnow },
};

function getSymbol({ sun, palette }) {
  const { cover, precipitation, hasFog, hasThunder } = palette.conditions;
  const isDaytime = sun.elevation > -1;
  if (hasThunder) return { name: "Thunder", Icon: CloudLightning };
  if (precipitation) return PRECIPITATION_SYMBOLS[precipitation];
  if (hasFog) return { name: "Fog", Icon: CloudFog };
  if (cover > 0.7) return { name: "Cloudy", Icon: Cloud };
  if (cover > 0.3) return { name: "Partly cloudy", Icon: isDaytime ? CloudSun : CloudMoon };
  return { name: "Clear", Icon: isDaytime ? Sun : Moon };
}

export default function WeatherReading({ skyState, tempC, temperatureUnit, color }) {
  const { name, Icon } = getSymbol(skyState);
  const temperature = formatTemperature(tempC, temperatureUnit);
  return (
    <View accessible role="img" aria-label={`${name}, ${temperature}`} style={styles.reading}>
      <Icon color={color} size={spacing.lg} />
      <Typography variant="label" style={{ color }}>
        {temperature}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
});
