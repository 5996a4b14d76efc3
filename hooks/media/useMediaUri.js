import { useEffect, useState } from "react";
import { useServices } from "../../context/ServicesContext";

/**
 * Resolves the relative `path` to a URI, or to null if the file is missing. The result is undefined
 * at first, and keeps its previous value while a new `path` resolves.
 */
export function useMediaUri(path) {
  const { logError, mediaFiles } = useServices();
  const [uri, setUri] = useState(undefined);

  useEffect(() => {
    if (path === null) return undefined;
    let isCancelled = false;
    mediaFiles
      .getUri(path)
      .catch(logError)
      .then((result) => {
        if (!isCancelled) setUri(result ?? null);
      });
    return () => {
      isCancelled = true;
    };
  }, [logError, mediaFiles, path]);

  return path === null ? null : uri;
}
