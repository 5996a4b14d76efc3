import Feather from "lucide-react-native/icons/feather";
import Palette from "lucide-react-native/icons/palette";
import { CREATIVE_PRESET, GENTLE_PRESET } from "../../constants/presets";
import { useDraftMissions } from "../../hooks/useDraftMissions";
import { EditableMissionList } from "../missions";
import { ListGroup, ListRow } from "../ui";
import PhotosResult from "./PhotosResult";
import RejectionNotices from "./RejectionNotices";
import SplitActions from "./SplitActions";

const PRESET_OPTIONS = [
  { preset: GENTLE_PRESET, icon: Feather },
  { preset: CREATIVE_PRESET, icon: Palette },
];

export default function MissionsResult({ onSelectPreset }) {
  const { getSplitHandlers, hasPresetMissions, missionList, rejections } = useDraftMissions();
  return (
    <>
      <RejectionNotices rejections={rejections} />
      {missionList.missions.length > 0 ? (
        <EditableMissionList
          {...missionList}
          title={hasPresetMissions ? "Your missions" : "Your missions, in your own words"}
          renderRowActions={(mission, index) => (
            <SplitActions missionText={mission.spokenText} {...getSplitHandlers(mission, index)} />
          )}
        />
      ) : null}
      {hasPresetMissions ? <PhotosResult /> : null}
      <ListGroup title="Or begin with a ready-made set">
        {PRESET_OPTIONS.map(({ preset, icon }) => (
          <ListRow
            key={preset.name}
            icon={icon}
            label={preset.name}
            description={preset.description}
            onPress={() => onSelectPreset(preset)}
          />
        ))}
      </ListGroup>
    </>
  );
}
