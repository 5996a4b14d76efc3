import { createDraft } from "../store/media/draftThunks";
import { loadMediaRecords } from "../store/media/mediaThunks";
import { saveMedia } from "../store/media/saveThunks";
import { selectCurrentChallengeId, selectTimeline } from "../store/media/selectors";
import { buildLocatedClip, createByteSource } from "./mp4Boxes";
import { createTestRuntime } from "./testRuntime";

/** A stand-in for services/mediaTools. */
export function createMediaTools() {
  const encodeJpeg = (uri, maxEdge) => ({
    uri: `${uri}-${maxEdge}.jpg`,
    width: (maxEdge * 3) / 4,
    height: maxEdge,
  });
  return {
    captureView: async () => ({ uri: "cache/postcard.png", releaseFile: jest.fn() }),
    deleteTemporaryFile: jest.fn(async () => {}),
    encodeJpegs: jest.fn(async (uri, maxEdges) => maxEdges.map((edge) => encodeJpeg(uri, edge))),
    openTemporaryFile: async () => createByteSource(buildLocatedClip()),
    pickAsset: jest.fn(),
    readClip: jest.fn(async (uri, maxEdge) => ({
      durationSec: 8,
      still: encodeJpeg(uri, maxEdge),
    })),
  };
}

/** Reads a challenge's media from SQLite, by default the current challenge's. */
export async function readTimeline(app, challengeId = app.select(selectCurrentChallengeId)) {
  await app.dispatch(loadMediaRecords(challengeId));
  return app.select(selectTimeline, challengeId);
}

/** `createTestRuntime` with stand-ins for the codecs and the picker. */
export async function createMediaRuntime(options) {
  const mediaTools = createMediaTools();
  const services = { loadMediaTools: async () => mediaTools };
  const app = await createTestRuntime({ ...options, services });
  return {
    ...app,
    mediaTools,
    async saveAsset({ type = "photo", date = "2027-01-12", note } = {}) {
      const { draft } = await app.dispatch(createDraft({ type, uri: "cache/asset" }));
      return app.dispatch(saveMedia({ draft, date, note }));
    },
  };
}
