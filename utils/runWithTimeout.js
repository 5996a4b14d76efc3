/** Settles like `runTask(signal)`, or rejects after `timeoutMs` even if the task ignores `signal`. */
export function runWithTimeout(runTask, timeoutMs) {
  const controller = new AbortController();
  let timeoutId;
  return new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => {
      reject(new Error(`Timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    runTask(controller.signal).then(resolve, reject);
  }).finally(() => clearTimeout(timeoutId));
}
