// The `loadMediaTools` service imports this module on demand, which keeps it out of start-up.
export { captureView } from "./captureView";
export { encodeJpegs, readClip } from "./codecs";
export { pickAsset } from "./picker";
export { deleteTemporaryFile, openTemporaryFile } from "./temporaryFiles";
