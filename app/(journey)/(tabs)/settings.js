import { ChallengeGroup, LinkGroups, RenameSheet } from "../../../components/settings";
import { Button, ChoiceGroup, ConfirmSheet, Screen } from "../../../components/ui";
import { useSettingsController } from "../../../hooks/useSettingsController";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export default function SettingsTab() {
  const settings = useSettingsController();
  return (
    <Screen title="Settings">
      <ChallengeGroup
        challenge={settings.challenge}
        isActive={settings.isActive}
        onRename={() => settings.openSheet("rename")}
      />
      <ChoiceGroup
        title="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={settings.changeTheme}
      />
      <LinkGroups {...settings.statuses} />
      {settings.isActive ? (
        <Button
          label="End challenge"
          variant="secondary"
          onPress={() => settings.openSheet("end")}
        />
      ) : null}
      {settings.sheetName === "rename" ? (
        <RenameSheet
          title={settings.challenge.title}
          onSave={settings.renameChallenge}
          onClose={settings.closeSheet}
        />
      ) : null}
      {settings.sheetName === "end" ? (
        <ConfirmSheet
          title="End this challenge?"
          message="It can’t be taken up again, but every day you walked is kept. You can begin a new challenge whenever you like."
          confirmLabel="End challenge"
          cancelLabel="Keep walking"
          onConfirm={settings.confirmEnd}
          onClose={settings.closeSheet}
        />
      ) : null}
    </Screen>
  );
}
