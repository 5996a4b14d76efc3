import { ChoiceChips, SwitchRow, Typography } from "../../components/ui";
import { FIXED_WEATHER } from "../../test/fixedForecastSource.mjs";
import { setDevSetting, useDevSetting } from "../devSettings";
import PanelSection from "./PanelSection";

const DELAY_OPTIONS = [
  { value: 0, label: "No delay" },
  { value: 3000, label: "3 s" },
  { value: 20_000, label: "20 s (times out)" },
];

const WEATHER_OPTIONS = [
  { label: "Clear", symbolCode: "clearsky_day", cloudPct: 0, tempC: 22 },
  { label: "Partly cloudy", ...FIXED_WEATHER },
  { label: "Cloudy", symbolCode: "cloudy", cloudPct: 100, tempC: 11 },
  { label: "Fog", symbolCode: "fog", cloudPct: 100, tempC: 6 },
  { label: "Rain", symbolCode: "rain", cloudPct: 95, tempC: 9 },
  { label: "Thunder", symbolCode: "heavyrainandthunder", cloudPct: 100, tempC: 18 },
  { label: "Sleet", symbolCode: "sleet", cloudPct: 95, tempC: 1 },
  { label: "Snow", symbolCode: "snow", cloudPct: 90, tempC: -4 },
].map(({ label, ...weather }) => ({ value: weather.symbolCode, label, weather }));

/** `onWeatherChange` is called once the stand-in returns the newly selected weather. */
export default function BackendSection({ onWeatherChange }) {
  const isFailing = useDevSetting("backendFailure") ?? false;
  const delayMs = useDevSetting("backendDelayMs") ?? 0;
  const selectedWeather = useDevSetting("backendWeather") ?? FIXED_WEATHER;

  async function changeWeather(symbolCode) {
    const { weather } = WEATHER_OPTIONS.find(({ value }) => value === symbolCode);
    await setDevSetting("backendWeather", weather);
    onWeatherChange();
  }

  return (
    <PanelSection title="Backend stand-in">
      <SwitchRow
        label="Outage"
        description="Every request gets a 503"
        isOn={isFailing}
        onChange={(isOn) => setDevSetting("backendFailure", isOn)}
      />
      <ChoiceChips
        label="Delay"
        options={DELAY_OPTIONS}
        value={delayMs}
        onChange={(value) => setDevSetting("backendDelayMs", value)}
      />
      <Typography variant="label" tone="textMuted">
        Weather
      </Typography>
      <ChoiceChips
        label="Weather"
        options={WEATHER_OPTIONS}
        value={selectedWeather.symbolCode}
        onChange={changeWeather}
      />
    </PanelSection>
  );
}
