import Mountain from "lucide-react-native/icons/mountain";
import Route from "lucide-react-native/icons/route";
import { formatCount, formatDate, formatDateRange } from "../../utils/format";
import { ListGroup, ListRow } from "../ui";

export default function HistoryLists({ runsTitle, runs, challenges, onOpenRun, onOpenChallenge }) {
  return (
    <>
      {runs.length > 0 ? (
        <ListGroup title={runsTitle}>
          {runs.map(({ run, firstDate, lastDate, stepCount }) => (
            <ListRow
              key={run}
              icon={Route}
              label={`Walk ${run + 1}`}
              description={formatDateRange(firstDate, lastDate)}
              value={formatCount(stepCount, "step")}
              onPress={() => onOpenRun(run)}
            />
          ))}
        </ListGroup>
      ) : null}
      {challenges.length > 0 ? (
        <ListGroup title="Earlier challenges">
          {challenges.map(({ id, title, startDate }) => (
            <ListRow
              key={id}
              icon={Mountain}
              label={title}
              description={`Began ${formatDate(startDate, "d MMMM yyyy")}`}
              onPress={() => onOpenChallenge(id)}
            />
          ))}
        </ListGroup>
      ) : null}
    </>
  );
}
