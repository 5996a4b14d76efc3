import { launchImageLibraryAsync } from "expo-image-picker";
import * as fc from "fast-check";
import { limitSize } from "../../rules/media/dimensions";
import { pickAsset } from "../../services/mediaTools/picker";
import { createDraft, pickDraft } from "../../store/media/draftThunks";
import { createMediaRuntime } from "../../test/mediaRuntime";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const CLIP_URI = "cache/clip.mov";
const STILL = { uri: "cache/still.jpg", width: 288, height: 512 };

let app;

beforeEach(async () => {
  app = await createMediaRuntime();
  app.mediaTools.pickAsset.mockImplementation(pickAsset);
});

function pickClip({ reportedMs, measuredSec = 8 }) {
  const asset = { type: "video", uri: CLIP_URI, duration: reportedMs };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  app.mediaTools.readClip.mockResolvedValue({ durationSec: measuredSec, still: STILL });
  return app.dispatch(pickDraft());
}

test.each([
  [14900, 14.9],
  [15000, 15],
  [15033, 15],
])("a picked clip that reports %d ms lasts %d s", async (reportedMs, expectedSec) => {
  const { draft } = await pickClip({ reportedMs });

  expect(draft.durationSec).toBe(expectedSec);
});

test.each([15100, 33222])("a picked clip of %d ms is refused undecoded", async (reportedMs) => {
  expect(await pickClip({ reportedMs })).toEqual({ refusal: "tooLong" });
  expect(app.mediaTools.readClip).not.toHaveBeenCalled();
});

test.each([null, undefined, 0])("a picked clip that reports %s is measured", async (reportedMs) => {
  const { draft } = await pickClip({ reportedMs, measuredSec: 6.24 });

  expect(draft.durationSec).toBe(6.2);
});

test("a clip measured as too long leaves no temporary file", async () => {
  expect(await pickClip({ reportedMs: null, measuredSec: 33 })).toEqual({ refusal: "tooLong" });
  expect(app.mediaTools.deleteTemporaryFile.mock.calls).toEqual([[STILL.uri], [CLIP_URI]]);
});

test("a recording that overruns the limit by a few frames is accepted", async () => {
  app.mediaTools.readClip.mockResolvedValue({ durationSec: 15.2, still: STILL });

  const { draft } = await app.dispatch(
    createDraft({ type: "video", uri: CLIP_URI, isRecording: true }),
  );

  expect(draft.durationSec).toBe(15);
});

test("a cancelled picker is reported", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await app.dispatch(pickDraft())).toEqual({ refusal: "cancelled" });
});

test("a file that cannot be decoded is refused", async () => {
  app.mediaTools.encodeJpegs.mockRejectedValue(new Error("Could not decode"));

  const result = await app.dispatch(createDraft({ type: "photo", uri: "cache/recipe.jpg" }));

  expect(result).toEqual({ refusal: "unreadable" });
});

test("a photo's temporary original, which holds its EXIF, is deleted", async () => {
  await app.dispatch(createDraft({ type: "photo", uri: "cache/original.jpg" }));

  expect(app.mediaTools.deleteTemporaryFile.mock.calls).toEqual([["cache/original.jpg"]]);
});

test("a size is scaled down to the maximum edge and never up", () => {
  const edge = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(edge, edge, (width, height) => {
      const size = limitSize({ width, height }, 2048);

      expect(Math.max(size.width, size.height)).toBe(Math.min(2048, Math.max(width, height)));
      expect(Math.min(size.width, size.height)).toBeGreaterThan(0);
    }),
  );
});
