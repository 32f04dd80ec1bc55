/** Work that no open connection vouches for, and that a stop must still wait for. */
export interface PendingWork {
  track<Result>(work: Promise<Result>): Promise<Result>;
  settled(): Promise<unknown>;
}

export function createPendingWork(): PendingWork {
  const pending = new Set<Promise<unknown>>();
  return {
    track(work) {
      pending.add(work);
      return work.finally(() => pending.delete(work));
    },
    settled: () => Promise.allSettled(pending),
  };
}
