import { hkdfSync } from "node:crypto";
import { inflateRawSync } from "node:zlib";
import { nodeCipher } from "../test/backupServices";
import { POSTGRES_SKIP_REASON } from "../test/scratchSchema.cjs";
import { startPostgresServer } from "../test/serverProcess.cjs";
import {
  BYTES_BY_PATH,
  createSampleExport,
  enableCloudCopy,
  expectSampleMedia,
  importFile,
  openNewDevice,
  openSettingsRow,
  readKeychain,
  SAVED_ON,
  TITLE,
} from "./support/backupSteps";
import { expect, expectNoAxeViolations, test } from "./support/fixtures";
import { BACKEND_URL, DEV_URL } from "./support/ports";

const SERVER_NAME = POSTGRES_SKIP_REASON ? "the stand-in (DATABASE_URL is not set)" : "PostgreSQL";

/** Follows docs/encryption.md, independently of the app's code. */
async function deriveKeys(recoveryCode) {
  const { base32crockford } = await import("@scure/base");
  const secret = base32crockford.decode(recoveryCode.replace(/\s/g, "")).slice(0, 16);
  const deriveBytes = (info) => Buffer.from(hkdfSync("sha256", secret, "", info, 32));
  return {
    secret,
    key: deriveBytes("cairnlight/1/encryption"),
    token: deriveBytes("cairnlight/1/token"),
  };
}

async function fetchCopy(backendUrl, token) {
  const headers = { authorization: `Bearer ${token.toString("hex")}` };
  const response = await fetch(`${backendUrl}/backup/snapshot`, { headers });
  return response.json();
}

test.describe(`cloud copy on ${SERVER_NAME}`, () => {
  let server;
  let backendUrl = BACKEND_URL;
  let recoveryCode;
  let newDevice;

  test.beforeAll(async () => {
    if (POSTGRES_SKIP_REASON) return;
    server = await startPostgresServer({ ALLOWED_ORIGINS: DEV_URL });
    backendUrl = server.url;
  });
  test.afterAll(() => server?.stop());

  test.beforeEach(async ({ app }) => {
    await app.openApp({ now: `${SAVED_ON}T09:00`, devSettings: { backendUrl } });
    await importFile(app, await createSampleExport());
    await addHealthAmount(app);
    recoveryCode = await enableCloudCopy(app);
  });
  test.afterEach(() => newDevice?.page.context().close());

  function addHealthAmount({ page }) {
    return page.evaluate(() =>
      globalThis.cairnlightDev.services.database.write((connection) =>
        connection.execAsync(`
          INSERT INTO amounts SELECT 'health-sample-id', challengeId, activeFrom, id, 41.4375, unit,
            'health', '2027-01-04T07:00:00Z' FROM missions LIMIT 1`),
      ),
    );
  }

  async function reinstallApp(browser, { now = `${SAVED_ON}T18:00`, keychainSecrets }) {
    newDevice = await openNewDevice(browser, { now, devSettings: { backendUrl, keychainSecrets } });
    return newDevice;
  }

  test("acceptance 11: Welcome restores the copy whose secret is in the keychain", async ({
    app,
    browser,
  }) => {
    const device = await reinstallApp(browser, { keychainSecrets: await readKeychain(app) });
    await expect(device.getText(TITLE)).toBeVisible();
    await expect(device.getText("Day 20 of 75 · saved 23 Jan 2027")).toBeVisible();
    await expectNoAxeViolations(device.page);

    await device.pressButton("Restore");

    await expect(device.getMission("Eat the way I planned")).toBeVisible();
    expect(await device.getTrace()).toEqual(await app.getTrace());
    await expectSampleMedia(device);
  });

  test("acceptance 11: Welcome restores by recovery code, three days later", async ({
    browser,
  }) => {
    const device = await reinstallApp(browser, { now: "2027-01-26T09:00" });
    await device.pressButton("Recovery code");
    const field = device.page.getByRole("textbox", { name: "Recovery code" });
    await field.fill(recoveryCode.replace(/^./, (first) => (first === "7" ? "8" : "7")));
    await device.pressDialogButton("Find my copy");
    await expect(device.getText(/One of those characters/)).toBeVisible();
    await expectNoAxeViolations(device.page);

    await field.fill(recoveryCode.toLowerCase());
    await field.press("Enter");
    await device.pressButton("Restore");

    await expect(device.getMission("Eat the way I planned")).toBeVisible();
    expect(await device.getTrace()).toMatchObject({ dayIndex: 20, graceUsed: 0, restartCount: 0 });
    await expectSampleMedia(device);
  });

  test("a copy that could not be checked is offered on Today", async ({ app, browser }) => {
    const device = await reinstallApp(browser, { keychainSecrets: await readKeychain(app) });
    await device.page.route(`${backendUrl}/**`, (route) => route.abort());
    await device.reloadApp();
    await expect(device.getButton(/^Couldn’t check for a cloud copy/)).toBeVisible();
    await device.beginClassicChallenge();

    await device.page.unrouteAll();
    await device.pressButton(/^Your cloud copy differs/);
    await expect(device.page.getByRole("radio", { name: /^This phone.*Day 1 of/ })).toBeVisible();
    await device.page.getByRole("radio", { name: /^Cloud copy.*Day 20 of/ }).click();
    await expectNoAxeViolations(device.page);
    await device.pressButton("Use the cloud copy");

    await expect(device.getHeading("Day 20 of 75")).toBeVisible();
  });

  test("Start fresh leaves the copy available in Settings", async ({ app, browser }) => {
    const device = await reinstallApp(browser, { keychainSecrets: await readKeychain(app) });
    await device.pressButton("Start fresh");
    for (const name of ["Classic five", "Next", "Continue with Grace", "Begin"]) {
      await device.pressButton(name);
    }
    await expect(device.getHeading("Day 1 of 75")).toBeVisible();
    await device.reloadApp();
    await openSettingsRow(device, "Cloud copy");
    await expect(device.getButton(new RegExp(`^Restore “${TITLE}”. Day 20`))).toBeVisible();
  });

  test("switching off deletes the copy", async ({ app, page }) => {
    await page.getByRole("switch", { name: "Keep a cloud copy" }).click();
    await app.pressDialogButton("Switch off and delete");
    await page.waitForFunction(
      () => globalThis.cairnlightDev.store.getState().backup.mode === "off",
    );

    await app.pressButton("Enter a recovery code");
    await page.getByRole("textbox", { name: "Recovery code" }).fill(recoveryCode);
    await app.pressDialogButton("Find my copy");
    await expect(app.getText(/There’s no cloud copy for this code/)).toBeVisible();
  });

  test("the snapshot, decrypted as documented, holds no health value", async () => {
    const { key, token } = await deriveKeys(recoveryCode);
    const { snapshot } = await fetchCopy(backendUrl, token);
    const compressedBytes = await nodeCipher.decryptBytes({
      key,
      ciphertext: Buffer.from(snapshot, "base64"),
      additionalData: Buffer.from("cairnlight/1/snapshot"),
    });
    const json = inflateRawSync(compressedBytes).toString();
    expect(json).toContain("Read ten pages");
    expect(json).not.toMatch(/41\.4375|health-sample-id|"health"/);
  });

  test("a database dump holds no mission text, title, picture, health value or token", async () => {
    test.skip(Boolean(POSTGRES_SKIP_REASON), String(POSTGRES_SKIP_REASON));
    const { key, secret, token } = await deriveKeys(recoveryCode);
    const { snapshot } = await fetchCopy(backendUrl, token);

    const dump = await server.dumpDatabase();
    const decodedDump = Buffer.concat([
      Buffer.from(dump),
      ...dump.match(/[\da-f]{32,}/g).map((text) => Buffer.from(text, "hex")),
      ...dump.match(/[\w+/]{32,}/g).map((text) => Buffer.from(text, "base64")),
    ]);
    const pictureSamples = Object.values(BYTES_BY_PATH).map((bytes) => bytes.subarray(5000, 5032));
    const texts = [TITLE, "Read ten pages", "first.png", "41.4375", "health-sample-id"];

    expect(dump).toContain(snapshot);
    expect(dump.length).toBeGreaterThan(Buffer.concat(Object.values(BYTES_BY_PATH)).length);
    const privateValues = [...texts, ...pictureSamples, key, secret, token];
    expect(privateValues.filter((value) => decodedDump.includes(value))).toEqual([]);
  });
});
