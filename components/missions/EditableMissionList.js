import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { ListGroup, ListRow } from "../ui";
import { KIND_ICONS, KIND_LABELS } from "./kinds";
import MissionEditor from "./MissionEditor";

const NEW_MISSION = { id: null, spokenText: "", kind: "other", target: null, unit: null };

/**
 * Lists `missions` and opens an editor for each. `onAdd(fields)`, `onChange(id, fields)` and
 * `onRemove(id)` may resolve to false, which keeps the editor open. Omit `onRemove` to hide it.
 */
export default function EditableMissionList({
  title,
  footer,
  missions,
  onAdd,
  onChange,
  onMove,
  onRemove,
}) {
  const [editedMission, setEditedMission] = useState(null);
  const editedIndex = missions.findIndex(({ id }) => id === editedMission?.id);
  const isNew = editedIndex === -1;

  async function closeOnSuccess(result) {
    if ((await result) !== false) setEditedMission(null);
  }

  return (
    <>
      <ListGroup title={title} footer={footer}>
        {missions.map((mission) => (
          <ListRow
            key={mission.id}
            icon={KIND_ICONS[mission.kind]}
            label={mission.spokenText}
            value={KIND_LABELS[mission.kind]}
            onPress={() => setEditedMission(mission)}
          />
        ))}
        <ListRow icon={Plus} label="Add a mission" onPress={() => setEditedMission(NEW_MISSION)} />
      </ListGroup>
      {editedMission ? (
        <MissionEditor
          mission={editedMission}
          index={editedIndex}
          otherTexts={missions
            .filter(({ id }) => id !== editedMission.id)
            .map(({ spokenText }) => spokenText)}
          onSave={(fields) =>
            closeOnSuccess(isNew ? onAdd(fields) : onChange(editedMission.id, fields))
          }
          onMove={(toIndex) => onMove(editedIndex, toIndex)}
          onRemove={onRemove && !isNew ? () => closeOnSuccess(onRemove(editedMission.id)) : null}
          onClose={() => setEditedMission(null)}
        />
      ) : null}
    </>
  );
}
