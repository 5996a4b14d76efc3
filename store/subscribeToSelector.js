/** Calls `listener` whenever the result of `selector` changes. Returns the unsubscribe function. */
export function subscribeToSelector(store, selector, listener) {
  let previousValue = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}
