/** Writes a handled error to the device log. Nothing is sent off the device. */
export function logError(error) {
  console.warn(error);
}
