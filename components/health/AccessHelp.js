import { Button, Card, Typography } from "../ui";

function getHelp(access, { name, accessHelp }) {
  return {
    readable: { title: "Nothing showing up?", message: accessHelp },
    notGranted: { title: "Cairnlight doesn’t have access yet", message: accessHelp },
    updateRequired: {
      title: `${name} needs installing or updating`,
      message: "Once that’s done, come back here to allow access.",
    },
    unavailable: {
      title: `${name} isn’t on this device`,
      message: "You can still tick every mission on Today.",
    },
    error: {
      title: `${name} didn’t answer`,
      message: `Cairnlight will try again in a minute. ${accessHelp}`,
    },
  }[access];
}

export default function AccessHelp({ access, health, onRequestAccess, onOpenStore }) {
  const { title, message } = getHelp(access, health);
  return (
    <Card aria-live="polite">
      <Typography
        variant="bodyStrong"
        level={2}
        tone={access === "readable" ? "text" : "amberText"}
      >
        {title}
      </Typography>
      <Typography variant="detail" tone="textMuted">
        {message}
      </Typography>
      {access === "notGranted" ? (
        <Button label="Allow access" isCompact onPress={onRequestAccess} />
      ) : null}
      {access !== "unavailable" ? (
        <Button label={`Open ${health.name}`} variant="secondary" isCompact onPress={onOpenStore} />
      ) : null}
    </Card>
  );
}
