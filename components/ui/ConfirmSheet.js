import { ModalSheet as Sheet } from "../gestures";
import Button from "./Button";
import Typography from "./Typography";

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Not now",
  isBusy,
  onConfirm,
  onClose,
}) {
  const footer = (
    <>
      <Button label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Typography tone="textMuted">{message}</Typography>
    </Sheet>
  );
}
