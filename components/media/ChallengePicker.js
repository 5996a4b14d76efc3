import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { formatDate } from "../../utils/format";
import { Button, ListGroup, RadioRow, Sheet } from "../ui";

/** Takes the result of `useChallengeChoice`. Renders nothing until there are two challenges. */
export default function ChallengePicker({ challenges, chosenId, chooseChallenge }) {
  const [isOpen, setIsOpen] = useState(false);
  if (challenges.length < 2) return null;

  const chosenChallenge = challenges.find(({ id }) => id === chosenId) ?? challenges[0];
  const label = `${chosenChallenge.title}, ${formatDate(chosenChallenge.startDate, "MMM yyyy")}`;
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label}. Choose a challenge`}
        icon={ChevronDown}
        variant="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen ? (
        <Sheet title="Choose a challenge" onClose={() => setIsOpen(false)}>
          <ListGroup>
            {challenges.map((challenge) => (
              <RadioRow
                key={challenge.id}
                isSelected={challenge === chosenChallenge}
                label={challenge.title}
                description={`From ${formatDate(challenge.startDate, "d MMMM yyyy")}`}
                onPress={() => {
                  setIsOpen(false);
                  chooseChallenge(challenge.id);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", maxWidth: "100%" },
});
