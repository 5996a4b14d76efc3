import { Button, Sheet, Typography } from "../ui";

export default function PresetSheet({ preset, onConfirm, onClose }) {
  const footer = (
    <>
      <Button label="Add to mine" onPress={() => onConfirm({ keepsCustomMissions: true })} />
      <Button
        label="Replace mine"
        variant="secondary"
        onPress={() => onConfirm({ keepsCustomMissions: false })}
      />
    </>
  );
  return (
    <Sheet title={preset.name} subtitle={preset.description} footer={footer} onClose={onClose}>
      <Typography tone="textMuted">
        You already have missions of your own. Would you like these as well, or instead?
      </Typography>
    </Sheet>
  );
}
