import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { formatAmount } from "../../rules/challenge/amounts";
import { createLazyComponent, ListGroup, ListRow } from "../ui";
import { KIND_ICONS, KIND_LABELS } from "./kinds";

const MissionEditor = createLazyComponent(() => import("../guide"), "MissionEditor");

const NEW_MISSION = { id: null, spokenText: "", kind: "other", target: null, unit: null };

function describeMission(mission) {
  const kindLabel = KIND_LABELS[mission.kind];
  return mission.target === null
    ? kindLabel
    : `${kindLabel} · ${formatAmount(mission.target, mission)}`;
}

/**
 * Lists `missions` and opens an editor for each. `onAdd(fields)`, `onChange(id, fields)` and
 * `onRemove(id)` may resolve to false, which keeps the editor open. Omit `onRemove` to hide it.
 * `onUnsavedEditChange` reports the editor's text; pass it back as `unsavedEdit` to restore it.
 */
export default function EditableMissionList({
  title,
  footer,
  missions,
  unsavedEdit = null,
  renderRowActions,
  onAdd,
  onChange,
  onMove,
  onRemove,
  onUnsavedEditChange,
}) {
  const [edit, setEdit] = useState(unsavedEdit);
  const editedIndex = missions.findIndex(({ id }) => id === edit?.missionId);
  const editedMission = missions[editedIndex] ?? NEW_MISSION;
  const isNew = editedIndex === -1;

  function changeEdit(nextEdit) {
    setEdit(nextEdit);
    onUnsavedEditChange?.(nextEdit);
  }

  function openEditor({ id, spokenText }) {
    changeEdit({ missionId: id, spokenText });
  }

  const [submitChange] = useAsyncAction(async (applyChange) => {
    if ((await applyChange()) !== false) changeEdit(null);
  });

  return (
    <>
      <ListGroup title={title} footer={footer}>
        {missions.map((mission, index) => (
          <View key={mission.id} style={styles.row}>
            <View style={styles.mission}>
              <ListRow
                icon={KIND_ICONS[mission.kind]}
                label={mission.spokenText}
                description={describeMission(mission)}
                onPress={() => openEditor(mission)}
              />
            </View>
            {renderRowActions?.(mission, index)}
          </View>
        ))}
        <ListRow icon={Plus} label="Add a mission" onPress={() => openEditor(NEW_MISSION)} />
      </ListGroup>
      {edit ? (
        <MissionEditor
          mission={editedMission}
          spokenText={edit.spokenText}
          index={editedIndex}
          otherTexts={missions
            .filter(({ id }) => id !== editedMission.id)
            .map(({ spokenText }) => spokenText)}
          onChangeText={(spokenText) => changeEdit({ ...edit, spokenText })}
          onSave={(fields) =>
            submitChange(() => (isNew ? onAdd(fields) : onChange(editedMission.id, fields)))
          }
          onMove={(toIndex) => onMove(editedIndex, toIndex)}
          onRemove={
            onRemove && !isNew ? () => submitChange(() => onRemove(editedMission.id)) : null
          }
          onClose={() => changeEdit(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  mission: { flex: 1, justifyContent: "center" },
});
