import { parseISO } from "date-fns/parseISO";
import { addDays } from "../../rules/dates";
import { SAMPLE_TYPES } from "../../rules/health/samples";
import { getSuggestedAmount } from "../../rules/health/suggestions";
import { insertHealthDecisions, readDecidedSamples } from "../../storage/healthQueries";
import { commitWrite } from "../commitWrite";
import { logAmount } from "../journey/amountThunks";
import { updateMission } from "../journey/challengeThunks";
import { selectToday } from "../journey/selectors";
import { setTicks } from "../journey/tickThunks";
import { decisionRequested, decisionSettled, healthRead, healthSwitched } from "./healthSlice";
import { selectIsHealthEnabled, selectLinkableMissions } from "./selectors";

// A change of time zone can move a decided sample forward by up to two dates.
const DECISION_LOOKBACK_DAYS = 2;

/** Reads each sample type separately, so that one rejected type does not hide the others. */
async function readAllSamples({ health, logError }, date) {
  // The range starts a day early to include a session that spans midnight.
  const range = { startDate: parseISO(addDays(date, -1)), endDate: parseISO(addDays(date, 1)) };
  const results = await Promise.allSettled(
    SAMPLE_TYPES.map((type) => health.readSamples(type, range)),
  );
  const errors = results.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
  if (errors.length === results.length) throw errors[0];
  errors.forEach((error) => logError(error));
  return results.flatMap(({ value }) => value ?? []);
}

async function readHealthState(services, date) {
  try {
    const access = await services.health.getAccess();
    if (access !== "readable") return { access };
    const samples = await readAllSamples(services, date);
    // Read last, so that it includes a decision made while the samples were loading.
    const decidedSamples = await services.database.read((connection) =>
      readDecidedSamples(connection, addDays(date, -DECISION_LOOKBACK_DAYS)),
    );
    return { access, date, samples, decidedSamples };
  } catch (error) {
    services.logError(error);
    return { access: "error" };
  }
}

/** Reads today's samples into the store. Does nothing while health is off, and never rejects. */
export function refreshHealth() {
  return async (dispatch, getState, services) => {
    if (!services.health || !selectIsHealthEnabled(getState())) return;
    const result = await readHealthState(services, selectToday(getState()));
    if (selectIsHealthEnabled(getState())) dispatch(healthRead(result));
  };
}

/** Shows the system's permission dialog, if it is still willing to, and reads again. */
export function requestHealthAccess() {
  return async (dispatch, getState, { health, logError }) => {
    await health.requestAccess().catch(logError);
    await dispatch(refreshHealth());
  };
}

/** Switches health on. If no mission is linked yet, it links every mission that can be. */
export function enableHealth() {
  return async (dispatch, getState) => {
    dispatch(healthSwitched(true));
    const missions = selectLinkableMissions(getState());
    if (!missions.some(({ healthLinked }) => healthLinked)) {
      for (const { id } of missions) await dispatch(updateMission(id, { healthLinked: true }));
    }
    await dispatch(requestHealthAccess());
  };
}

/** Adds an amount, or ticks the mission if it has no target in a matching unit. */
function countSuggestion({ suggestion, mission, ...change }) {
  const value = getSuggestedAmount(suggestion, mission);
  return value === null
    ? setTicks({ ...change, source: "health", missionIds: [mission.id], isTicked: true })
    : logAmount({ ...change, source: "health", missionId: mission.id, value });
}

/**
 * Counts `suggestion` towards `mission`, or declines it if `mission` is null. It is offered again
 * only if the write is rolled back. A call made while another is being saved is ignored.
 */
export function decideSuggestion({ suggestion, mission, date }) {
  return async (dispatch, getState) => {
    if (getState().health.isSavingDecision) return;

    const { samples } = suggestion;
    const missionId = mission?.id ?? null;
    const write = (connection) => insertHealthDecisions(connection, { date, samples, missionId });

    async function saveDecision() {
      if (mission === null) return dispatch(commitWrite({ write }));
      const { status } = await dispatch(
        countSuggestion({ suggestion, mission, date, writeRelated: write }),
      );
      return status === "saved";
    }

    dispatch(decisionRequested());
    const isSaved = await saveDecision();
    dispatch(decisionSettled(isSaved ? samples : []));
  };
}
