/** Runs jobs in the order they were added. A job that fails does not hold up the next. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}

/** Gives each owner, such as a session, its own copy of some state. */
export function perOwner<State>(create: () => State) {
  const states = new WeakMap<object, State>();
  return (owner: object): State => {
    const state = states.get(owner) ?? create();
    states.set(owner, state);
    return state;
  };
}

/** Work that is done under the lock for one owner takes turns. */
export function createLock<Owner extends object>(): <Result>(
  owner: Owner,
  work: () => Promise<Result>,
) => Promise<Result> {
  const queueOf = perOwner(createQueue);
  return (owner, work) => queueOf(owner)(work);
}

interface Turns<Result> {
  enqueue: ReturnType<typeof createQueue>;
  waiting: Promise<Result> | null;
}

/**
 * Never overlaps two runs of `job` for one owner. A call during a run gets a later run, so it sees everything that
 * happened before the call; calls that wait together share that run.
 */
export function oneAtATime<Owner extends object, Result>(job: (owner: Owner) => Promise<Result>) {
  const turnsOf = perOwner<Turns<Result>>(() => ({ enqueue: createQueue(), waiting: null }));
  return (owner: Owner): Promise<Result> => {
    const turns = turnsOf(owner);
    turns.waiting ??= turns.enqueue(() => {
      turns.waiting = null;
      return job(owner);
    });
    return turns.waiting;
  };
}
