import { createSelector, createSlice, nanoid } from "@reduxjs/toolkit";
import * as v from "valibot";
import { GUIDE_QUESTIONS } from "../../constants/guideQuestions";
import { MISSION_KINDS } from "../../rules/challenge/missions";
import { EMPTY_PHOTO_SCHEDULE } from "../../rules/challenge/photoSchedule";
import { POLICIES } from "../../rules/challenge/traceJourney";
import { moveItem } from "../../utils/arrays";
import { challengeBegun } from "../journey/journeySlice";

const draftMissionSchema = v.object({
  id: v.string(),
  spokenText: v.string(),
  kind: v.picklist(MISSION_KINDS),
  target: v.nullable(v.number()),
  unit: v.nullable(v.string()),
});

const photoScheduleSchema = v.object({
  weekdays: v.array(v.number()),
  dayIndexes: v.array(v.number()),
});

export const draftSchema = v.object({
  title: v.optional(v.string(), "My seventy-five"),
  missions: v.optional(v.array(draftMissionSchema), []),
  answers: v.optional(
    v.array(v.object({ questionNo: v.number(), transcript: v.string(), editedText: v.string() })),
    [],
  ),
  photoSchedule: v.optional(photoScheduleSchema, EMPTY_PHOTO_SCHEDULE),
  policy: v.optional(v.picklist(POLICIES), "grace"),
  graceAllowance: v.optional(v.number(), 3),
  sceneId: v.optional(v.string(), "summit"),
  // See rules/guide/syncMissions.js for `links` and `rejections`.
  links: v.optional(
    v.array(
      v.object({ text: v.string(), occurrence: v.number(), missionIds: v.array(v.string()) }),
    ),
    [],
  ),
  rejections: v.optional(v.array(v.object({ text: v.string(), errorCode: v.string() })), []),
  // The value that each field had before an answer set it.
  fallbacks: v.optional(
    v.partial(
      v.object({
        photoSchedule: photoScheduleSchema,
        policy: v.picklist(POLICIES),
        graceAllowance: v.number(),
      }),
    ),
    {},
  ),
  // The missions that came from a preset and have not been edited since.
  presetMissionIds: v.optional(v.array(v.string()), []),
  unsavedEdit: v.optional(
    v.nullable(v.object({ missionId: v.nullable(v.string()), spokenText: v.string() })),
    null,
  ),
});

const EMPTY_ANSWER = { transcript: "", editedText: "" };

function createDraftMission({ spokenText, kind = "other", target = null, unit = null }) {
  return { id: nanoid(), spokenText, kind, target, unit };
}

const createEmptyDraft = () => v.parse(draftSchema, {});

/** Lists the missions that the user wrote or edited. */
function listCustomMissions({ missions, presetMissionIds }) {
  return missions.filter(({ id }) => !presetMissionIds.includes(id));
}

function relinkMissions(state, previousIds, nextIds) {
  for (const link of state.links) {
    const keptIds = link.missionIds.filter((id) => !previousIds.includes(id));
    if (keptIds.length < link.missionIds.length) link.missionIds = [...keptIds, ...nextIds];
  }
}

function removeAnswer(state, questionNo) {
  state.answers = state.answers.filter((answer) => answer.questionNo !== questionNo);
}

export const draftSlice = createSlice({
  name: "draft",
  initialState: createEmptyDraft,
  reducers: {
    draftChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
    answerChanged(state, { payload: answer }) {
      removeAnswer(state, answer.questionNo);
      state.answers.push(answer);
    },
    /** Replaces the mission list, and the answer that it came from unless `keepsCustomMissions`. */
    presetApplied: {
      prepare: ({ missions, photoSchedule, keepsCustomMissions = false }) => ({
        payload: { missions: missions.map(createDraftMission), photoSchedule, keepsCustomMissions },
      }),
      reducer(state, { payload: { missions, photoSchedule, keepsCustomMissions } }) {
        state.missions = keepsCustomMissions
          ? [...listCustomMissions(state), ...missions]
          : missions;
        state.presetMissionIds = missions.map(({ id }) => id);
        state.photoSchedule = photoSchedule;
        if (keepsCustomMissions) return;
        removeAnswer(state, GUIDE_QUESTIONS.missions.questionNo);
        state.links = [];
        state.rejections = [];
      },
    },
    draftMissionAdded: {
      prepare: (mission) => ({ payload: createDraftMission(mission) }),
      reducer(state, { payload: mission }) {
        state.missions.push(mission);
      },
    },
    draftMissionChanged(state, { payload: { id, changes } }) {
      const mission = state.missions.find((candidate) => candidate.id === id);
      const previousText = mission.spokenText;
      Object.assign(mission, changes);
      state.presetMissionIds = state.presetMissionIds.filter((presetId) => presetId !== id);
      // A reworded mission no longer follows the answer, so editing the answer cannot discard it.
      if (mission.spokenText !== previousText) relinkMissions(state, [id], []);
    },
    draftMissionMoved(state, { payload: { fromIndex, toIndex } }) {
      state.missions = moveItem(state.missions, fromIndex, toIndex);
    },
    draftMissionRemoved(state, { payload: id }) {
      state.missions = state.missions.filter((mission) => mission.id !== id);
    },
    /** Puts `missions` where the adjacent missions `ids` were, linked to the same segments. */
    draftMissionsReplaced: {
      prepare: ({ ids, missions }) => ({
        payload: { ids, missions: missions.map(createDraftMission) },
      }),
      reducer(state, { payload: { ids, missions } }) {
        const index = state.missions.findIndex(({ id }) => id === ids[0]);
        state.missions.splice(index, ids.length, ...missions);
        relinkMissions(
          state,
          ids,
          missions.map(({ id }) => id),
        );
      },
    },
  },
  extraReducers: (builder) => builder.addCase(challengeBegun, createEmptyDraft),
});

export const {
  answerChanged,
  draftChanged,
  draftMissionAdded,
  draftMissionChanged,
  draftMissionMoved,
  draftMissionRemoved,
  draftMissionsReplaced,
  presetApplied,
} = draftSlice.actions;
export const selectDraft = (state) => state.draft;
export const selectAnswer = (state, questionNo) =>
  state.draft.answers.find((answer) => answer.questionNo === questionNo) ?? EMPTY_ANSWER;

export const selectCustomMissions = createSelector([selectDraft], listCustomMissions);
export const selectHasPresetMissions = (state) =>
  selectCustomMissions(state).length < state.draft.missions.length;
