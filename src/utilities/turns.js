/** Returns a function that runs its jobs one at a time, in order, whether or not they fail. */
export const createTurns = () => {
  let last = Promise.resolve();
  return job => {
    last = last.then(job, job);
    return last;
  };
};

/** Like `createTurns`, but callers that arrive while a job is waiting share that job. */
export const createSharedTurns = () => {
  const inTurn = createTurns();
  let waiting = null;
  return job => {
    waiting ??= inTurn(() => {
      waiting = null;
      return job();
    });
    return waiting;
  };
};

/** Maps a list through an async function, one item at a time. It stops at the first failure. */
export const mapInTurn = (items, work) =>
  items.reduce(async (earlier, item, index) => {
    const results = await earlier;
    results.push(await work(item, index));
    return results;
  }, Promise.resolve([]));
