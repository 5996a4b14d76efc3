import { SAVE_ERROR_MESSAGE } from "../constants/messages";
import { incrementChangeCount } from "../storage/appStateQueries";
import { changeCommitted } from "./journey/journeySlice";
import { toastShown } from "./toast/toastSlice";

/**
 * The single write path: runs `write(connection)` in one SQLite transaction, then dispatches
 * `actions`. Resolves to false, after showing `errorMessage`, if the transaction was rolled back.
 * Pass `errorMessage: null` if the caller reports the error itself.
 */
export function commitWrite({ write, actions = [], errorMessage = SAVE_ERROR_MESSAGE }) {
  return async (dispatch, getState, { database, logError }) => {
    try {
      await database.write(async (connection) => {
        await write(connection);
        await incrementChangeCount(connection);
      });
    } catch (error) {
      logError(error);
      if (errorMessage !== null) dispatch(toastShown(errorMessage));
      return false;
    }
    actions.forEach((action) => dispatch(action));
    dispatch(changeCommitted());
    return true;
  };
}
