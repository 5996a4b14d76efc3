import * as v from "valibot";
import { MISSION_KINDS } from "../../rules/challenge/missions";
import { DATE_MARK_KINDS } from "../../rules/challenge/traceChallenge";
import { POLICIES } from "../../rules/challenge/traceJourney";
import { isExistingDate } from "../../rules/dates";
import {
  CHALLENGE_LENGTH_DAYS,
  countCharacters,
  MAX_GRACE_ALLOWANCE,
  MAX_MISSION_COUNT,
  MAX_MISSION_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from "../../rules/limits";
import { POSTCARD_TEMPLATES } from "../../rules/media/postcards";
import { isMediaPath } from "../../storage/mediaPaths";

// The range covers any value of a device clock, and bounds the number of days in a trace.
export const dateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.minValue("1969-12-31"),
  v.maxValue("2199-12-31"),
  v.check(isExistingDate),
);
// UTC only, because instants are sorted as text.
const instantSchema = v.pipe(v.string(), v.isoTimestamp(), v.regex(/T.+Z$/));
const identifierSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const pathSchema = v.pipe(v.string(), v.check(isMediaPath));
const quantitySchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const dayIndexSchema = createIntegerSchema(1, CHALLENGE_LENGTH_DAYS);

function createIntegerSchema(min, max) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

function createTextSchema(maxLength) {
  const isWithinLimit = (text) => countCharacters(text) <= maxLength;
  return v.pipe(v.string(), v.maxLength(2 * maxLength), v.check(isWithinLimit));
}

export function hasUniqueKeys(rows, keyFields) {
  const keys = rows.map((row) => keyFields.map((field) => row[field]).join("/"));
  return new Set(keys).size === rows.length;
}

function createTableSchema(keyFields, fieldSchemas) {
  return v.pipe(
    v.array(v.object(fieldSchemas)),
    v.check((rows) => hasUniqueKeys(rows, keyFields), `Duplicate key (${keyFields})`),
  );
}

const tableSchemas = {
  missions: createTableSchema(["id"], {
    id: identifierSchema,
    spokenText: v.pipe(createTextSchema(MAX_MISSION_LENGTH), v.nonEmpty()),
    kind: v.picklist(MISSION_KINDS),
    target: v.nullable(quantitySchema),
    unit: v.nullable(createTextSchema(MAX_MISSION_LENGTH)),
    sortOrder: v.pipe(v.number(), v.safeInteger()),
    healthLinked: v.boolean(),
    activeFrom: dateSchema,
    activeUntil: v.nullable(dateSchema),
  }),
  ticks: createTableSchema(["date", "missionId"], {
    date: dateSchema,
    missionId: identifierSchema,
    source: identifierSchema,
    at: instantSchema,
  }),
  amounts: createTableSchema(["id"], {
    id: identifierSchema,
    date: dateSchema,
    missionId: identifierSchema,
    value: v.pipe(quantitySchema, v.gtValue(0)),
    unit: v.nullable(createTextSchema(MAX_MISSION_LENGTH)),
    source: identifierSchema,
    at: instantSchema,
  }),
  dateMarks: createTableSchema(["kind", "date"], {
    kind: v.picklist(DATE_MARK_KINDS),
    date: dateSchema,
  }),
  notes: createTableSchema(["date"], { date: dateSchema, text: createTextSchema(MAX_NOTE_LENGTH) }),
  guideAnswers: createTableSchema(["questionNo"], {
    questionNo: createIntegerSchema(1, 3),
    transcript: v.string(),
    editedText: v.string(),
  }),
  media: createTableSchema(["id"], {
    id: identifierSchema,
    date: dateSchema,
    type: v.picklist(["photo", "video"]),
    path: pathSchema,
    thumbnailPath: v.nullable(pathSchema),
    width: v.nullable(quantitySchema),
    height: v.nullable(quantitySchema),
    durationSec: v.nullable(quantitySchema),
    note: v.nullable(createTextSchema(MAX_NOTE_LENGTH)),
    createdAt: instantSchema,
  }),
  postcards: createTableSchema(["id"], {
    id: identifierSchema,
    date: dateSchema,
    template: v.picklist(POSTCARD_TEMPLATES),
    dayIndex: dayIndexSchema,
    createdAt: instantSchema,
  }),
};

function hasValidMissionCount({ missions }) {
  const currentCount = missions.filter(({ activeUntil }) => activeUntil === null).length;
  return currentCount >= 1 && currentCount <= MAX_MISSION_COUNT;
}

function hasValidMissionReferences({ missions, ticks, amounts }) {
  const missionIds = new Set(missions.map(({ id }) => id));
  return [...ticks, ...amounts].every(({ missionId }) => missionIds.has(missionId));
}

/** A challenge's row, with the rows of each of its tables nested under the table's name. */
export const challengeSchema = v.pipe(
  v.object({
    id: identifierSchema,
    title: v.pipe(createTextSchema(MAX_TITLE_LENGTH), v.nonEmpty()),
    startDate: dateSchema,
    policy: v.picklist(POLICIES),
    graceAllowance: createIntegerSchema(1, MAX_GRACE_ALLOWANCE),
    sceneId: identifierSchema,
    photoSchedule: v.object({
      weekdays: v.array(createIntegerSchema(0, 6)),
      dayIndexes: v.array(dayIndexSchema),
    }),
    endedOn: v.nullable(dateSchema),
    createdAt: instantSchema,
    ...tableSchemas,
  }),
  v.check(hasValidMissionCount, `Expected 1 to ${MAX_MISSION_COUNT} current missions`),
  v.check(hasValidMissionReferences, "A missionId is not in the challenge's missions"),
);
