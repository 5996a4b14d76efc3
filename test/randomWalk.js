import { CLASSIC_PRESET } from "../constants/presets";
import { POLICIES } from "../rules/challenge/traceJourney";
import { addDays } from "../rules/dates";
import { purchaseProduct, refreshEntitlement } from "../store/access/accessThunks";
import { selectBackupStatus, selectHasBackupConflict } from "../store/backup/selectors";
import { selectDraft } from "../store/draft/draftSlice";
import { logAmount } from "../store/journey/amountThunks";
import { beginChallenge } from "../store/journey/challengeThunks";
import {
  selectActiveDate,
  selectIsChallengeActive,
  selectMissions,
  selectTickRefusal,
} from "../store/journey/selectors";
import { setTicks } from "../store/journey/tickThunks";
import { createDraft } from "../store/media/draftThunks";
import { deleteOrphanFiles } from "../store/media/fileCleanup";
import { saveMedia } from "../store/media/saveThunks";
import { exportBytes, importBytes } from "./backupHelpers";
import { enableAndSync, restoreStoredCopy } from "./cloudHelpers";
import { createMediaTools } from "./mediaRuntime";
import { createTestBilling } from "./testBilling";
import { createTestServices, launchTestRuntime } from "./testRuntime";

const TIME_ZONES = ["Europe/Berlin", "America/Los_Angeles", "Pacific/Auckland", "Pacific/Honolulu"];
const WRITE_ERROR = new Error("database or disk is full");

const pickItem = (items, choice) => items[choice % items.length];

/**
 * Applies user actions to the real store and SQLite, and records what the app acknowledged.
 * Each action takes `choice`, a random non-negative integer.
 */
export default class RandomWalk {
  /** "date missionId" to the last acknowledged value of isTicked. */
  acknowledgedTicks = new Map();
  acknowledgedPhotoCount = 0;
  queuedEvents = [];
  date = "2027-01-04";
  timeZone = TIME_ZONES[0];

  async startWalk(backend) {
    const services = await createTestServices(`${this.date}T09:00`);
    // The services that outlive a reinstall.
    this.sharedServices = {
      backend,
      billing: createTestBilling(services.clock),
      clock: services.clock,
      loadMediaTools: async () => createMediaTools(),
      secretStore: services.secretStore,
      widgetHost: { readEvents: async () => [...this.queuedEvents] },
    };
    this.app = await this.createEmptyDevice();
    await this.beginChallenge(0);
  }

  async createEmptyDevice() {
    return launchTestRuntime({ ...(await createTestServices()), ...this.sharedServices });
  }

  resumeApp(choice = 9) {
    return this.app.resumeAt(`${this.date}T${choice % 24}:30`, this.timeZone);
  }

  async beginChallenge(choice) {
    const missions = CLASSIC_PRESET.missions.filter(({ target }) => target !== null);
    await this.app.dispatch(
      beginChallenge({
        ...this.app.select(selectDraft),
        missions,
        policy: pickItem(POLICIES, choice),
      }),
    );
  }

  async applyTicks(change) {
    const { status } = await this.app.dispatch(setTicks(change));
    if (status !== "saved") return;
    change.missionIds.forEach((id) =>
      this.acknowledgedTicks.set(`${change.date} ${id}`, change.isTicked),
    );
  }

  tapMission(choice) {
    const { id } = pickItem(this.app.select(selectMissions), choice);
    const date = addDays(this.date, choice % 7 === 0 ? -1 : 0);
    return this.applyTicks({ missionIds: [id], date, isTicked: choice % 5 !== 0 });
  }

  tapConcurrently(choice) {
    return Promise.all([0, 1, 2, 3].map((offset) => this.tapMission(choice + offset)));
  }

  async confirmHealthSample(choice) {
    const { id, target } = pickItem(this.app.select(selectMissions), choice);
    const { status } = await this.app.dispatch(
      logAmount({ missionId: id, date: this.date, value: target, source: "health" }),
    );
    if (status === "saved") this.acknowledgedTicks.set(`${this.date} ${id}`, true);
  }

  /** Ticks outside the app. The first collection, up to three days later, is rolled back. */
  async tickExternally(choice) {
    const date = this.app.select(selectActiveDate);
    if (this.app.select(selectTickRefusal, date) !== null) return;
    const { clock, connection, createId } = this.app.services;
    const missionId = pickItem(this.app.select(selectMissions), choice).id;
    const source = pickItem(["widget", "shortcut"], choice);
    const event = {
      id: createId(),
      missionId,
      date,
      madeOn: this.date,
      at: clock.now().toISOString(),
      isTicked: true,
      source,
    };
    // The previous event is delivered again with this one.
    this.queuedEvents = [...this.queuedEvents.slice(-1), event];
    this.acknowledgedTicks.set(`${date} ${missionId}`, true);

    if (choice % 5 === 0) this.date = addDays(this.date, choice % 4);
    connection.writeError = WRITE_ERROR;
    await this.resumeApp();
    connection.writeError = null;
    await this.resumeApp();
  }

  async savePhoto() {
    const { draft } = await this.app.dispatch(createDraft({ type: "photo", uri: "cache/asset" }));
    if (await this.app.dispatch(saveMedia({ draft, date: this.date })))
      this.acknowledgedPhotoCount += 1;
  }

  async runWithWriteError(choice) {
    this.app.services.connection.writeError = WRITE_ERROR;
    await this[
      pickItem(["tapConcurrently", "savePhoto", "confirmHealthSample", "beginChallenge"], choice)
    ](choice);
    this.app.services.connection.writeError = null;
  }

  async advanceDay(choice) {
    this.date = addDays(this.date, 1);
    await this.resumeApp(choice);
    if (!this.app.select(selectIsChallengeActive)) await this.beginChallenge(choice);
  }

  changeZone(choice) {
    this.timeZone = pickItem(TIME_ZONES, choice);
    this.date = addDays(this.date, pickItem([-1, 0, 2], choice));
    return this.resumeApp(choice);
  }

  async setWrongClock(choice) {
    await this.app.resumeAt(`${addDays(this.date, (choice % 200) - 100)}T12:00`, this.timeZone);
    await this.resumeApp();
  }

  buyPlan(choice) {
    return this.app.dispatch(
      purchaseProduct(pickItem(["cairnlight.pass", "cairnlight.weekly"], choice)),
    );
  }

  async expirePlan() {
    await this.sharedServices.billing.expirePurchases();
    await this.app.dispatch(refreshEntitlement());
  }

  async restartApp() {
    this.app = await this.app.restartApp();
    await this.app.dispatch(deleteOrphanFiles());
  }

  async moveToNewDevice(transferJourney) {
    this.queuedEvents = [];
    this.app = await this.createEmptyDevice();
    await transferJourney(this.app);
    await this.app.dispatch(refreshEntitlement());
  }

  async backUpAndRestore() {
    await enableAndSync(this.app);
    // A device that was set up from a file finds the previous device's copy.
    if (this.app.select(selectHasBackupConflict)) {
      await restoreStoredCopy(this.app, "device");
      await enableAndSync(this.app);
    }
    expect(this.app.select(selectBackupStatus)).toBe("saved");
    await this.moveToNewDevice(restoreStoredCopy);
  }

  async exportAndImport() {
    const bytes = await exportBytes(this.app);
    await this.moveToNewDevice((device) => importBytes(device, bytes));
  }
}
