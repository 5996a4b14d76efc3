import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Image } from "react-native";
import PostcardExport from "../../components/postcards/PostcardExport";
import { ServicesContext } from "../../context/ServicesContext";
import { buildPostcard } from "../../rules/media/postcards";
import { createMemoryMediaFiles } from "../../test/memoryMediaFiles";

// Replaces the painting with a host element, so that the test decides when it is ready.
jest.mock("../../components/scene", () => ({ SceneStill: "SceneStill" }));
jest.useFakeTimers();

const DAY = { run: 0, dayIndex: 1, date: "2027-01-04", state: "done" };
const THEN_PATH = "media/then.jpg";
const NOW_PATH = "media/now.jpg";
const POSTCARD = buildPostcard({ ...DAY, template: "thenNow", isEarned: true }, [DAY], {
  thenItem: { ...DAY, type: "photo", path: THEN_PATH },
  nowItem: { ...DAY, type: "photo", path: NOW_PATH },
});

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderExport(storedPaths = [THEN_PATH, NOW_PATH]) {
  const bytesByPath = new Map(storedPaths.map((path) => [path, new Uint8Array(1)]));
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  render(
    <ServicesContext value={{ mediaFiles: createMemoryMediaFiles({ bytesByPath }) }}>
      <PostcardExport postcard={POSTCARD} sceneId="summit" {...handlers} />
    </ServicesContext>,
  );
  await advanceTime(0);
  return handlers;
}

/** Loads every part except `pendingPart`, and returns the function that loads it. */
function loadPartsExcept(pendingPart) {
  const [thenImage, nowImage, stampImage] = screen.UNSAFE_getAllByType(Image);
  const { [pendingPart]: loadPendingPart, ...otherLoaders } = {
    layout: () => fireEvent(screen.UNSAFE_getByProps({ collapsable: false }), "layout"),
    scene: () => fireEvent(screen.UNSAFE_getByType("SceneStill"), "ready"),
    stamp: () => fireEvent(stampImage, "load"),
    thenItem: () => fireEvent(thenImage, "load"),
    nowItem: () => fireEvent(nowImage, "load"),
  };
  Object.values(otherLoaders).forEach((loadPart) => loadPart());
  return loadPendingPart;
}

test.each(["layout", "scene", "stamp", "thenItem", "nowItem"])(
  "capture waits for a slow %s",
  async (part) => {
    const { onReady } = await renderExport();
    const loadSlowPart = loadPartsExcept(part);
    await advanceTime(2000);
    expect(onReady).not.toHaveBeenCalled();

    loadSlowPart();
    await advanceTime(100);

    expect(onReady).toHaveBeenCalledTimes(1);
  },
);

test("a photo that cannot be decoded is an error", async () => {
  const { onError } = await renderExport();

  fireEvent(screen.UNSAFE_getAllByType(Image)[0], "error");

  expect(onError).toHaveBeenCalledWith(new Error('Postcard part "thenItem" did not load'));
});

test("a missing photo is an error", async () => {
  const { onError } = await renderExport([THEN_PATH]);

  expect(onError).toHaveBeenCalledWith(new Error('Postcard part "nowItem" did not load'));
});

test("a part that never loads times out", async () => {
  const { onError } = await renderExport();
  loadPartsExcept("scene");

  await advanceTime(20_000);

  expect(onError).toHaveBeenCalledWith(new Error('Postcard part "scene" did not load'));
});
