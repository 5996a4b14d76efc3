export const MEDIA_DIRECTORY = "media";

const MEDIA_PATH_PATTERN = new RegExp(`^${MEDIA_DIRECTORY}/\\w[\\w.-]{0,99}$`);

/** True if `path` names a file directly inside the media directory. */
export function isMediaPath(path) {
  return MEDIA_PATH_PATTERN.test(path);
}

/** Returns `path`. Paths also arrive in imported files, so each is checked before it is used. */
export function validateMediaPath(path) {
  if (!isMediaPath(path)) throw new RangeError(`path "${path}" is not in ${MEDIA_DIRECTORY}/`);
  return path;
}
