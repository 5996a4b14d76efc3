import { View } from "react-native";
import { useSuggestionSheet } from "../../hooks/useSuggestionSheet";
import { KIND_ICONS } from "../missions/kinds";
import { Button, ListGroup, ListRow, RadioRow, Sheet } from "../ui";
import { formatOutcome, formatSuggestion, formatSuggestionSource } from "./suggestionCopy";

const CHOICE_TITLE = "Which mission is it for?";

export default function SuggestionSheet({ suggestion, date, onClose }) {
  const sheet = useSuggestionSheet({ suggestion, date });
  const hasChoice = sheet.options.length > 1;

  function renderOption({ mission, loggedTotal }) {
    const rowProps = {
      icon: KIND_ICONS[mission.kind],
      label: mission.spokenText,
      description: formatOutcome(suggestion, mission, loggedTotal),
    };
    if (!hasChoice) return <ListRow key={mission.id} {...rowProps} />;
    return (
      <RadioRow
        key={mission.id}
        {...rowProps}
        isSelected={mission.id === sheet.chosenMission.id}
        onPress={() => sheet.chooseMission(mission.id)}
      />
    );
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
          {sheet.options.map(renderOption)}
        </ListGroup>
      </View>
    </Sheet>
  );
}
