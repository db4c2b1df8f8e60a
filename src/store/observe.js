/** Calls `onValue` with what `select` gives, now and whenever it changes. Returns the way to stop. */
export const observe = (store, select, onValue) => {
  let value;
  const check = () => {
    const next = select(store.getState());
    if (next !== value) onValue((value = next));
  };
  check();
  return store.subscribe(check);
};
