import { MEDIA_DIRECTORY } from "../storage/mediaPaths";
import { insertRows } from "../storage/rows";
import { commitWrite } from "../store/commitWrite";
import { loadJourney } from "../store/journey/challengeThunks";
import { selectChallenge, selectTrace } from "../store/journey/selectors";
import { drawSamplePicture } from "./samplePicture";

const PICTURE_VARIANT_COUNT = 12;

/** Adds `itemCount` photos of a growing plant, spread over the current challenge's days. */
export function addSampleMedia(itemCount) {
  return async (dispatch, getState, { clock, createId, mediaFiles }) => {
    const challengeId = selectChallenge(getState()).id;
    const { days } = selectTrace(getState());
    const pictures = Array.from({ length: PICTURE_VARIANT_COUNT }, (_, index) =>
      drawSamplePicture(index / (PICTURE_VARIANT_COUNT - 1), index),
    );

    async function createItem(index) {
      const progress = index / Math.max(1, itemCount - 1);
      const pickByProgress = (list) => list[Math.round(progress * (list.length - 1))];
      const id = createId();
      const path = `${MEDIA_DIRECTORY}/${id}.bmp`;
      const writer = await mediaFiles.createWriter(path);
      await writer.write(pickByProgress(pictures));
      await writer.commit();
      const { date } = pickByProgress(days);
      return { id, challengeId, date, type: "photo", path, createdAt: clock.now().toISOString() };
    }

    const items = [];
    for (let index = 0; index < itemCount; index += 1) items.push(await createItem(index));
    await dispatch(commitWrite({ write: (connection) => insertRows(connection, "media", items) }));
    await dispatch(loadJourney());
  };
}
