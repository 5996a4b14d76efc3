/** Runs `callback` after the next frame has been painted. Returns a function that cancels it. */
export function runAfterPaint(callback) {
  let timeoutId;
  const frameId = requestAnimationFrame(() => {
    timeoutId = setTimeout(callback, 0);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timeoutId);
  };
}
