import { SAVE_ERROR_MESSAGE } from "../../constants/messages";
import { isMediaPath } from "../../storage/mediaPaths";
import { insertPendingPaths } from "../../storage/mediaQueries";
import { selectMissions, selectTickedMissionIds } from "../../store/journey/selectors";
import { deleteOrphanFiles } from "../../store/media/fileCleanup";
import { deleteMedia, updateMediaNote } from "../../store/media/mediaThunks";
import { selectToast } from "../../store/toast/toastSlice";
import { createMediaRuntime, readTimeline } from "../../test/mediaRuntime";
import { SAMPLE_LOCATION } from "../../test/mp4Boxes";

const TODAY = "2027-01-12";
const DISK_FULL_ERROR = new Error("ENOSPC: no space left on device");

let app;
let mediaFiles;

beforeEach(async () => {
  app = await createMediaRuntime();
  ({ mediaFiles } = app.services);
});

function listTickedKinds(date) {
  const tickedIds = app.select(selectTickedMissionIds, date);
  return app
    .select(selectMissions)
    .filter(({ id }) => tickedIds.includes(id))
    .map(({ kind }) => kind);
}

async function saveItem(options) {
  await app.saveAsset(options);
  return (await readTimeline(app)).at(-1);
}

/** Lets the photo's file be copied, and replaces the copy of its thumbnail. */
function mockThumbnailCopy(implementation) {
  const { copyFile } = mediaFiles;
  jest
    .spyOn(mediaFiles, "copyFile")
    .mockImplementationOnce(copyFile)
    .mockImplementationOnce(implementation);
}

test("a saved photo's row holds the relative paths of its files", async () => {
  const { id, path, thumbnailPath } = await saveItem();

  expect([path, thumbnailPath]).toEqual([`media/${id}.jpg`, `media/${id}-thumbnail.jpg`]);
  expect(await mediaFiles.listPaths()).toEqual([path, thumbnailPath]);
});

test("a saved clip has no location", async () => {
  const { path } = await saveItem({ type: "video" });

  const content = Buffer.from(mediaFiles.bytesByPath.get(path)).toString("latin1");
  expect(content).toContain("frames");
  expect(content).not.toContain(SAMPLE_LOCATION);
});

test("saving ticks the photo mission", async () => {
  await app.saveAsset();

  expect(listTickedKinds(TODAY)).toEqual(["photo"]);
});

test("media saved after midnight ticks the day on which it was taken", async () => {
  await app.resumeAt("2027-01-13T00:01");

  await app.saveAsset({ date: TODAY });

  expect([TODAY, "2027-01-13"].map(listTickedKinds)).toEqual([["photo"], []]);
});

test("media is saved without a tick on a day that can no longer be ticked", async () => {
  await app.resumeAt("2027-01-14T09:00");

  expect(await app.saveAsset({ date: TODAY })).toBe(true);
  expect(listTickedKinds(TODAY)).toEqual([]);
});

test.each([
  ["before any file", () => (app.services.connection.writeError = DISK_FULL_ERROR)],
  ["at the thumbnail", () => mockThumbnailCopy(() => Promise.reject(DISK_FULL_ERROR))],
  [
    "at the row",
    () => mockThumbnailCopy(async () => (app.services.connection.writeError = DISK_FULL_ERROR)),
  ],
])("a disk that fills %s leaves no row, file or tick", async (stage, fillDisk) => {
  fillDisk();

  expect(await app.saveAsset()).toBe(false);

  expect(app.select(selectToast).message).toBe(SAVE_ERROR_MESSAGE);
  expect(await readTimeline(app)).toEqual([]);
  expect(await mediaFiles.listPaths()).toEqual([]);
  expect(listTickedKinds(TODAY)).toEqual([]);
});

test("the next launch deletes the file of an interrupted save", async () => {
  await new Promise((markInterrupted) => {
    mockThumbnailCopy(() => new Promise(() => markInterrupted()));
    app.saveAsset();
  });
  expect(await mediaFiles.listPaths()).toHaveLength(1);

  await (await app.restartApp()).dispatch(deleteOrphanFiles());

  expect(await mediaFiles.listPaths()).toEqual([]);
});

test("cleanup keeps a pending path that has a row", async () => {
  const { path } = await saveItem();
  await insertPendingPaths(app.services.connection, [path]);

  await app.dispatch(deleteOrphanFiles());

  expect(await mediaFiles.listPaths()).toContain(path);
});

test("cleanup keeps a file that a restore has downloaded", async () => {
  await mediaFiles.copyFile("download", "media/staged.jpg");

  await app.dispatch(deleteOrphanFiles());

  expect(await mediaFiles.listPaths()).toEqual(["media/staged.jpg"]);
});

test("deleting removes the row and both files", async () => {
  await app.dispatch(deleteMedia(await saveItem()));

  expect(await readTimeline(app)).toEqual([]);
  expect(await mediaFiles.listPaths()).toEqual([]);
});

test("deleting keeps the tick", async () => {
  await app.dispatch(deleteMedia(await saveItem()));

  expect(listTickedKinds(TODAY)).toEqual(["photo"]);
});

test("a rolled-back delete keeps the files", async () => {
  const item = await saveItem();
  app.services.connection.writeError = DISK_FULL_ERROR;

  await app.dispatch(deleteMedia(item));

  expect(await mediaFiles.listPaths()).toHaveLength(2);
});

test.each([
  ['  Rain’s "done"; DROP TABLE media 🌧  ', 'Rain’s "done"; DROP TABLE media 🌧'],
  ["007", "007"],
  [" \n", null],
])("the note %j is stored as %j", async (text, expectedNote) => {
  await app.dispatch(updateMediaNote(await saveItem({ note: "First" }), text));

  expect(await readTimeline(app)).toMatchObject([{ note: expectedNote }]);
});

test.each(["media/../cairnlight.db", "media/..", "/media/a.jpg", "file:///media/a.jpg", "a.jpg"])(
  "%s is not a media path",
  (path) => {
    expect(isMediaPath(path)).toBe(false);
  },
);
