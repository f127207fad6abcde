/** One value that can be watched, in the shape that React's useSyncExternalStore takes. */
export const createSignal = initial => {
  const listeners = new Set();
  let value = initial;

  return {
    get: () => value,
    set: next => {
      value = next;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
