import { validateMissionText } from "../challenge/missions.js";
import { MAX_MISSION_COUNT } from "../limits.js";
import { inferMission } from "./inferMission.js";
import { rewordMission } from "./reviseMissions.js";
import { splitMissions } from "./splitMissions.js";

// A segment is one result of splitMissions: { text, occurrence }, where `occurrence` tells equal
// texts apart. A link is a segment with the `missionIds` that it produced. A link outlives
// a mission that the user removed or reworded, which keeps its segment from being added again.

const getSegmentKey = ({ text, occurrence }) => `${occurrence}:${text}`;

function listSegments(answerText) {
  const occurrences = new Map();
  return splitMissions(answerText).map((text) => {
    occurrences.set(text, (occurrences.get(text) ?? 0) + 1);
    return { text, occurrence: occurrences.get(text) };
  });
}

function validateSegment({ text }, missions) {
  if (missions.length >= MAX_MISSION_COUNT) return "tooMany";
  return validateMissionText(
    text,
    missions.map(({ spokenText }) => spokenText),
  );
}

/** Separates the missions whose segment is no longer in the answer from the rest. */
function removeStaleMissions({ missions, links }, segments, answerText) {
  const segmentKeys = new Set(segments.map(getSegmentKey));
  const staleMissions = missions.filter(({ id }) =>
    links.some((link) => link.missionIds.includes(id) && !segmentKeys.has(getSegmentKey(link))),
  );
  return {
    staleMissions,
    missions: missions.filter((mission) => !staleMissions.includes(mission)),
    links: links.filter(
      ({ text, missionIds }) =>
        answerText.includes(text) && !staleMissions.some(({ id }) => missionIds.includes(id)),
    ),
  };
}

/**
 * Updates `draft`, which is { missions, links }, to match `answerText`, and keeps the user's edits
 * to every mission whose segment is unchanged. `rejections` lists the segments that could not be
 * added, as { text, errorCode }.
 */
export function syncMissions(draft, answerText, createId) {
  const segments = listSegments(answerText);
  const { missions, links, staleMissions } = removeStaleMissions(draft, segments, answerText);
  const linkedKeys = new Set(links.map(getSegmentKey));
  const rejections = [];

  for (const segment of segments.filter((entry) => !linkedKeys.has(getSegmentKey(entry)))) {
    const errorCode = validateSegment(segment, missions);
    if (errorCode !== null) {
      rejections.push({ text: segment.text, errorCode });
      continue;
    }
    const staleMission = staleMissions.shift();
    const mission = staleMission
      ? { id: staleMission.id, ...rewordMission(staleMission, segment.text) }
      : { id: createId(), spokenText: segment.text, ...inferMission(segment.text) };
    const index = staleMission ? draft.missions.indexOf(staleMission) : missions.length;
    missions.splice(index, 0, mission);
    links.push({ ...segment, missionIds: [mission.id] });
  }
  return { missions, links, rejections };
}
