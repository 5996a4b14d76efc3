/** Returns `enqueueTask(task)`, which runs async tasks one at a time and settles like `task`. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();
  return function enqueueTask(task) {
    const result = queueTail.then(task);
    // The caller handles the rejection through `result`; the queue continues regardless.
    queueTail = result.catch(() => {});
    return result;
  };
}
