import { View } from "react-native";
import { useSuggestionSheet } from "../../hooks/useSuggestionSheet";
import { KIND_ICONS } from "../missions/kinds";
import { Button, CheckCircle, ListGroup, ListRow, Sheet } from "../ui";
import { formatOutcome, formatSuggestion, formatSuggestionSource } from "./suggestionCopy";

const CHOICE_TITLE = "Which mission is it for?";

export default function SuggestionSheet({ suggestion, date, onClose }) {
  const sheet = useSuggestionSheet({ suggestion, date });
  const hasChoice = sheet.options.length > 1;

  function getChoiceProps({ id }) {
    const isChecked = id === sheet.chosenMission.id;
    return {
      role: "radio",
      "aria-checked": isChecked,
      accessory: <CheckCircle isChecked={isChecked} />,
      onPress: () => sheet.chooseMission(id),
    };
  }

  const footer = (
    <>
      <Button label="Count it" onPress={sheet.confirmSuggestion} />
      <Button label="Not this one" variant="plain" onPress={sheet.declineSuggestion} />
    </>
  );
  return (
    <Sheet
      title={formatSuggestion(suggestion)}
      subtitle={formatSuggestionSource(suggestion, sheet.storeName)}
      footer={footer}
      onClose={onClose}
    >
      <View {...(hasChoice && { role: "radiogroup", "aria-label": CHOICE_TITLE })}>
        <ListGroup title={hasChoice ? CHOICE_TITLE : null}>
          {sheet.options.map(({ mission, loggedTotal }) => (
            <ListRow
              key={mission.id}
              icon={KIND_ICONS[mission.kind]}
              label={mission.spokenText}
              description={formatOutcome(suggestion, mission, loggedTotal)}
              {...(hasChoice && getChoiceProps(mission))}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}
