import { formatCount } from "../../utils/format";
import { Button, Typography } from "../ui";

export default function Recap({ trace, onWalkAgain }) {
  const doneCount = trace.days.filter(({ state }) => state === "done").length;
  return (
    <>
      <Typography variant="title" level={2} align="center">
        {trace.status === "completed" ? "You walked all the way" : "This walk is at rest"}
      </Typography>
      <Typography tone="textMuted" align="center">
        {formatCount(doneCount, "day")} walked, and every one is kept.
      </Typography>
      <Button label="Walk again" onPress={onWalkAgain} />
    </>
  );
}
