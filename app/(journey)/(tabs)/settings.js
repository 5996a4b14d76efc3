import Flag from "lucide-react-native/icons/flag";
import { ChoiceGroup, ConfirmSheet, ListGroup, ListRow, Screen } from "../../../components/ui";
import { useSettingsController } from "../../../hooks/useSettingsController";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export default function SettingsScreen() {
  const settings = useSettingsController();
  return (
    <Screen title="Settings">
      <ChoiceGroup
        title="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={settings.changeTheme}
      />
      {settings.isActive ? (
        <ListGroup>
          <ListRow icon={Flag} label="End challenge" onPress={settings.requestEnd} />
        </ListGroup>
      ) : null}
      {settings.isConfirmingEnd ? (
        <ConfirmSheet
          title="End this challenge?"
          message="Every day you walked is kept. You can begin a new challenge whenever you like."
          confirmLabel="End challenge"
          cancelLabel="Keep walking"
          onConfirm={settings.confirmEnd}
          onClose={settings.cancelEnd}
        />
      ) : null}
    </Screen>
  );
}
