import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../services/storage/types';

const RETRY_MS = 3000;

/** `pending`: storage refused. The change holds in memory, the failure is shown, and it is retried. */
export type SaveOutcome = 'saved' | 'pending';

interface Write {
  /** Read when the write starts, so that changes which queue up cost one write. Null removes the key. */
  content: () => string | null;
  waiting: (() => void)[];
  running?: Promise<void>;
}

/** Writes each key in order, and keeps trying until a write has landed. */
export function createWriter(storage: Pick<KeyValueStorage, 'set' | 'remove'>) {
  const writes = new Map<string, Write>();
  const failedKeys = new Set<string>();
  const unfinished = new Set<Promise<unknown>>();
  const status = createStore<{ failure: { cause: unknown } | null }>(() => ({ failure: null }));
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  async function drain(key: string, write: Write) {
    while (write.waiting.length > 0 && !closed) {
      const covered = write.waiting.length;
      try {
        const content = write.content();
        await (content === null ? storage.remove(key) : storage.set(key, content));
      } catch (cause) {
        failedKeys.add(key);
        if (!closed) retryTimer ??= setTimeout(retry, RETRY_MS);
        status.setState({ failure: { cause } });
        return;
      }
      write.waiting.splice(0, covered).forEach((resolve) => resolve());
    }
    writes.delete(key);
    if (failedKeys.delete(key) && failedKeys.size === 0) status.setState({ failure: null });
  }

  function start(write: Write, key: string) {
    write.running ??= drain(key, write).finally(() => (write.running = undefined));
  }

  function retry() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    writes.forEach(start);
  }

  return {
    status,
    retry,

    /** Resolves once the content is stored, however many tries that takes. */
    write: (key: string, content: Write['content']) =>
      new Promise<void>((resolve) => {
        const write = writes.get(key) ?? { content, waiting: [] };
        write.content = content;
        write.waiting.push(resolve);
        writes.set(key, write);
        start(write, key);
      }),

    /** Follows a change made of writes, and answers early when storage refuses one. */
    outcome: (change: Promise<unknown>) =>
      new Promise<SaveOutcome>((resolve, reject) => {
        if (closed) resolve('pending');
        const unsubscribe = status.subscribe(({ failure }) => failure && resolve('pending'));
        const followed = change
          .then(() => resolve('saved'), reject)
          .finally(() => {
            unsubscribe();
            unfinished.delete(followed);
          });
        unfinished.add(followed);
      }),

    /** Resolves once every change so far is stored. */
    async settled() {
      while (unfinished.size > 0 && !closed) await Promise.all(unfinished);
    },

    /** Waits for the writes in flight, and starts no more. */
    async close() {
      closed = true;
      clearTimeout(retryTimer);
      await Promise.all([...writes.values()].map((write) => write.running));
    },
  };
}

export type Writer = ReturnType<typeof createWriter>;
