/** Returns a function that runs async tasks one at a time, in order, and returns each result. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();
  return function enqueueTask(task) {
    const result = queueTail.then(task);
    // The caller handles the rejection through `result`; the queue continues regardless.
    queueTail = result.catch(() => {});
    return result;
  };
}
