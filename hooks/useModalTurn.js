import { useId, useLayoutEffect, useSyncExternalStore } from "react";
import { motion } from "../src/design";

const listeners = new Set();
let queuedIds = [];

function setQueuedIds(ids) {
  queuedIds = ids;
  listeners.forEach((listener) => listener());
}

function subscribeToQueue(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function dequeueId(id) {
  const index = queuedIds.indexOf(id);
  setQueuedIds(queuedIds.filter((_, otherIndex) => otherIndex !== index));
}

/**
 * Returns true once every modal that mounted earlier has been dismissed. iOS does not present a
 * second modal beside the first, or during its dismissal.
 */
export function useModalTurn() {
  const id = useId();
  useLayoutEffect(() => {
    setQueuedIds([...queuedIds, id]);
    return () => void setTimeout(() => dequeueId(id), motion.shortMs);
  }, [id]);
  return useSyncExternalStore(subscribeToQueue, () => queuedIds[0] === id);
}
