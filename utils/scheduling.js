/** Runs `callback` `delayMs` after the next frame is painted. Returns a function that cancels it. */
export function runAfterPaint(callback, delayMs = 0) {
  let timeoutId;
  const frameId = requestAnimationFrame(() => {
    timeoutId = setTimeout(callback, delayMs);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timeoutId);
  };
}
