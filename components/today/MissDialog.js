import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatDate } from "../../utils/format";
import { KIND_ICONS } from "../missions";
import { PolicyVignette } from "../scene";
import { Button, ListGroup, ListRow, Notice, Sheet, Typography } from "../ui";
import { getMissCopy } from "./missCopy";

export default function MissDialog({
  misses,
  yesterday,
  challenge,
  trace,
  untickedMissions,
  onFinishYesterday,
  onNavigate,
  onClose,
}) {
  const [isReviewing, setIsReviewing] = useState(false);
  const canFinishYesterday = untickedMissions.length > 0;

  if (isReviewing && canFinishYesterday) {
    const reviewFooter = (
      <>
        <Button label="Yes, count yesterday" onPress={onFinishYesterday} />
        <Button label="Go back" variant="plain" onPress={() => setIsReviewing(false)} />
      </>
    );
    return (
      <Sheet
        title="Did you do these?"
        subtitle={formatDate(yesterday, "EEEE d MMMM")}
        footer={reviewFooter}
        onClose={onClose}
      >
        <ListGroup>
          {untickedMissions.map(({ id, kind, spokenText }) => (
            <ListRow key={id} icon={KIND_ICONS[kind]} label={spokenText} />
          ))}
        </ListGroup>
      </Sheet>
    );
  }

  const copy = getMissCopy({ misses, yesterday, challenge, trace });
  const header = <PolicyVignette policy={copy.policy} height={140} isRounded />;
  const footer = (
    <>
      <Button label="Walk on" onPress={onClose} />
      {canFinishYesterday ? (
        <Button
          label="I did these yesterday"
          variant="secondary"
          onPress={() => setIsReviewing(true)}
        />
      ) : null}
      <View style={styles.links}>
        {trace.status === "active" ? (
          <Button
            label="Plan a rest"
            variant="plain"
            isCompact
            onPress={() => onNavigate("/rest")}
          />
        ) : null}
        {copy.policy === "grace" ? (
          <Button
            label="Make it a postcard"
            variant="plain"
            isCompact
            onPress={() => onNavigate("/postcards?template=forgiven")}
          />
        ) : null}
      </View>
    </>
  );
  return (
    <Sheet title={copy.title} header={header} footer={footer} onClose={onClose}>
      <Typography tone="textMuted">
        {copy.line} {copy.outcome}
      </Typography>
      <Notice tone="sage" message={copy.detail} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
