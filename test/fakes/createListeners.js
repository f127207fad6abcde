/** `add` returns a way to stop listening. `emit` resolves once every listener has finished. */
export const createListeners = () => {
  const listeners = new Set();
  return {
    add: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (...values) => Promise.all([...listeners].map(listener => listener(...values))),
  };
};
