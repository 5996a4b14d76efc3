import { toLocalDate } from "../../rules/dates";
import { initializeTrialStart, readAppState } from "../../storage/appStateQueries";
import { readChallengeRecords, readCurrentChallenge } from "../../storage/challengeQueries";
import { insertRows, updateRow } from "../../storage/rows";
import { commitWrite } from "../commitWrite";
import { challengeBegun, challengeChanged, journeyLoaded, missionChanged } from "./journeySlice";
import { selectActiveDate, selectChallenge } from "./selectors";
import { updateToday } from "./todayThunks";

async function readJourney(connection) {
  const [appState, challenge] = await Promise.all([
    readAppState(connection),
    readCurrentChallenge(connection),
  ]);
  const records = await readChallengeRecords(connection, challenge?.id ?? null);
  return { ...appState, challenge, ...records };
}

/** Reads the current challenge, and no earlier one, from SQLite into the store. */
export function loadJourney() {
  return async (dispatch, getState, { clock, database }) => {
    const journey = await database.read(readJourney);
    dispatch(journeyLoaded({ ...journey, today: toLocalDate(clock.now()) }));
  };
}

/** Creates a challenge from `draft` with Day 1 today. Resolves to false on error. */
export function beginChallenge(draft) {
  return async (dispatch, getState, { clock, createId }) => {
    const now = clock.now();
    const startDate = toLocalDate(now);
    const previousChallenge = selectChallenge(getState());
    const challenge = {
      id: createId(),
      title: draft.title,
      startDate,
      policy: draft.policy,
      graceAllowance: draft.graceAllowance,
      sceneId: draft.sceneId,
      photoSchedule: draft.photoSchedule,
      createdAt: now.toISOString(),
    };
    const missions = draft.missions.map((mission, sortOrder) => ({
      ...mission,
      id: createId(),
      challengeId: challenge.id,
      sortOrder,
      healthLinked: false,
      activeFrom: startDate,
    }));
    const answers = draft.answers.map((answer) => ({ ...answer, challengeId: challenge.id }));

    async function write(connection) {
      if (previousChallenge?.endedOn === null) {
        await updateRow(connection, "challenges", previousChallenge.id, { endedOn: startDate });
      }
      await insertRows(connection, "challenges", [challenge]);
      await insertRows(connection, "missions", missions);
      await insertRows(connection, "guideAnswers", answers);
      await initializeTrialStart(connection, startDate);
    }

    if (!(await dispatch(commitWrite({ write })))) return false;
    await dispatch(loadJourney());
    dispatch(challengeBegun());
    await dispatch(updateToday());
    return true;
  };
}

/** Changes fields of the current challenge, such as `title`, `sceneId` or `photoSchedule`. */
export function updateChallenge(changes) {
  return (dispatch, getState) => {
    const { id } = selectChallenge(getState());
    return dispatch(
      commitWrite({
        write: (connection) => updateRow(connection, "challenges", id, changes),
        actions: [challengeChanged(changes)],
      }),
    );
  };
}

export function updateMission(id, changes) {
  return commitWrite({
    write: (connection) => updateRow(connection, "missions", id, changes),
    actions: [missionChanged({ id, changes })],
  });
}

export function endChallenge() {
  return (dispatch, getState) =>
    dispatch(updateChallenge({ endedOn: selectActiveDate(getState()) }));
}
