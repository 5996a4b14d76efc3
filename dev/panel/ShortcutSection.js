import { router } from "expo-router";
import { useState } from "react";
import { TextField } from "../../components/ui";
import PanelSection from "./PanelSection";

/** Opens the link that Android's assistant and launcher shortcuts open. */
export default function ShortcutSection({ onDone }) {
  const [name, setName] = useState("reading");

  function fireShortcut() {
    onDone();
    router.navigate({ pathname: "/log", params: { mission: name } });
  }

  return (
    <PanelSection title="Shortcut" actions={[{ label: "Log a mission", onPress: fireShortcut }]}>
      <TextField label="Spoken mission name" value={name} onChangeText={setName} />
    </PanelSection>
  );
}
