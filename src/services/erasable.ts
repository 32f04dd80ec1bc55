/** Something outside the database that holds a copy of the user's data. */
export interface Erasable {
  /** Fires as everything is being deleted. Whoever writes here from the old records must stop. */
  onErase(listener: () => void): () => void;
}

/** Puts a service's writes in order, so that none which is under way can land after `erase`. */
export function createErasable(removeAll: () => Promise<void>) {
  const listeners = new Set<() => void>();
  let lastStep = Promise.resolve();
  const inTurn = (step: () => Promise<void>) => (lastStep = lastStep.then(step, step));

  return {
    inTurn,

    onErase(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    erase() {
      listeners.forEach((listener) => listener());
      return inTurn(removeAll);
    },
  };
}
