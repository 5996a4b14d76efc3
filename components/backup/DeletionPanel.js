import { Button, Card, Typography } from "../ui";
import { describeJourney } from "./JourneySummary";

export default function DeletionPanel({ copy, onKeep, onDelete }) {
  const { name, detail } = describeJourney(copy);
  return (
    <Card>
      <Typography variant="heading" level={2}>
        Another phone saved this copy
      </Typography>
      <Typography tone="textMuted">
        It holds “{name}” ({detail}), which may have days that this phone doesn’t.
      </Typography>
      <Button label="Leave it in the cloud" onPress={onKeep} />
      <Button label="Delete it anyway" variant="secondary" onPress={onDelete} />
    </Card>
  );
}
