import { KIND_ICONS } from "../missions/kinds";
import { CheckCircle, ListGroup, ListRow, Screen } from "../ui";

export default function MissionChoice({
  missions,
  tickedIds,
  isUnrecognized,
  onTick,
  onClose,
  children,
}) {
  const subtitle = isUnrecognized
    ? "That name doesn’t match any of today’s missions. Tap the one you did."
    : "Tap the one you did, and it will count for today.";
  return (
    <Screen title="Which mission?" subtitle={subtitle} onBack={onClose}>
      <ListGroup>
        {missions.map(({ id, kind, spokenText }) => {
          const isTicked = tickedIds.includes(id);
          return (
            <ListRow
              key={id}
              icon={KIND_ICONS[kind]}
              label={spokenText}
              value={isTicked ? "Done" : null}
              accessory={<CheckCircle isChecked={isTicked} />}
              onPress={isTicked ? null : () => onTick(id)}
            />
          );
        })}
      </ListGroup>
      {children}
    </Screen>
  );
}
