import { createSlice, nanoid } from "@reduxjs/toolkit";
import * as v from "valibot";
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

export const draftSchema = v.object({
  title: v.optional(v.string(), "My seventy-five"),
  missions: v.optional(v.array(draftMissionSchema), []),
  answers: v.optional(
    v.array(v.object({ questionNo: v.number(), transcript: v.string(), editedText: v.string() })),
    [],
  ),
  photoSchedule: v.optional(
    v.object({ weekdays: v.array(v.number()), dayIndexes: v.array(v.number()) }),
    EMPTY_PHOTO_SCHEDULE,
  ),
  policy: v.optional(v.picklist(POLICIES), "grace"),
  graceAllowance: v.optional(v.number(), 3),
  sceneId: v.optional(v.string(), "summit"),
});

function createDraftMission({ spokenText, kind = "other", target = null, unit = null }) {
  return { id: nanoid(), spokenText, kind, target, unit };
}

const createEmptyDraft = () => v.parse(draftSchema, {});

export const draftSlice = createSlice({
  name: "draft",
  initialState: createEmptyDraft,
  reducers: {
    draftChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
    presetApplied: {
      prepare: ({ missions, photoSchedule }) => ({
        payload: { missions: missions.map(createDraftMission), photoSchedule },
      }),
      reducer(state, { payload }) {
        Object.assign(state, payload);
      },
    },
    draftMissionAdded: {
      prepare: (mission) => ({ payload: createDraftMission(mission) }),
      reducer(state, { payload: mission }) {
        state.missions.push(mission);
      },
    },
    draftMissionChanged(state, { payload: { id, changes } }) {
      Object.assign(
        state.missions.find((mission) => mission.id === id),
        changes,
      );
    },
    draftMissionMoved(state, { payload: { fromIndex, toIndex } }) {
      state.missions = moveItem(state.missions, fromIndex, toIndex);
    },
    draftMissionRemoved(state, { payload: id }) {
      state.missions = state.missions.filter((mission) => mission.id !== id);
    },
  },
  extraReducers: (builder) => builder.addCase(challengeBegun, createEmptyDraft),
});

export const {
  draftChanged,
  draftMissionAdded,
  draftMissionChanged,
  draftMissionMoved,
  draftMissionRemoved,
  presetApplied,
} = draftSlice.actions;
export const selectDraft = (state) => state.draft;
