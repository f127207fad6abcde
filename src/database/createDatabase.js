import { createTurns } from '../utilities/turns';

const RETRY_DELAY = 5000;

/** A removal is written as this text, so that it shares a transaction with other writes. */
const REMOVED = JSON.stringify(null);

/**
 * JSON values on AsyncStorage, behind one write queue. Everything that is waiting goes out in one
 * transaction, so a later write is never stored without the earlier ones.
 */
export const createDatabase = storage => {
  const waiting = new Map();
  const inTurn = createTurns();
  let isClosed = false;
  let retryTimer;
  let report = () => {};

  const commit = async entries => {
    await storage.setMany(Object.fromEntries(entries));
    const removed = entries.filter(([, text]) => text === REMOVED).map(([key]) => key);
    // These already read as missing, so failing to tidy them away loses nothing.
    if (removed.length > 0) await storage.removeMany(removed).catch(() => {});
  };

  /** Resolves to whether everything written so far is stored. A failure is tried again. */
  const flush = () =>
    inTurn(async () => {
      clearTimeout(retryTimer);
      if (isClosed || waiting.size === 0) return !isClosed;
      const batch = [...waiting];
      try {
        await commit(batch);
      } catch {
        retryTimer = setTimeout(flush, RETRY_DELAY);
        report({ failed: true });
        return false;
      }
      batch.forEach(([key, text]) => waiting.get(key) === text && waiting.delete(key));
      report({ failed: false });
      return true;
    });

  /** After the records are replaced or erased, the old store must not write its state back. */
  const closeAfter = job =>
    inTurn(async () => {
      await job();
      isClosed = true;
    });

  return {
    flush,
    isClosed: () => isClosed,
    onWrite: listener => {
      report = listener;
    },
    read: async key => JSON.parse(waiting.get(key) ?? (await storage.getItem(key))),
    keys: async () => [...new Set([...waiting.keys(), ...(await storage.getAllKeys())])],
    /** Writing null removes the key. */
    write: (key, value) => {
      waiting.set(key, JSON.stringify(value));
      flush();
    },
    replaceAll: values =>
      closeAfter(async () => {
        const stale = (await storage.getAllKeys()).filter(key => !(key in values));
        await commit([
          ...stale.map(key => [key, REMOVED]),
          ...Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
        ]);
      }),
    eraseAll: () => closeAfter(() => storage.clear()),
  };
};
