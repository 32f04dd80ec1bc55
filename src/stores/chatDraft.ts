import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { instantSchema } from '../rules/time';
import type { Core } from './core';
import { ONLY } from './storage/database';
import { stopAll } from './watching';

const SAVED_WITHIN_MS = 1000;

const draftSchema = z.object({ text: z.string(), updatedAt: instantSchema });

/** The chat message that is typed and not yet sent. */
export function createChatDraft({ database, activity, services }: Core) {
  const stored = database.single('chatDraft', draftSchema);
  const typed = createStore<string | null>(() => null);
  const getState = () => typed.getState() ?? stored.getState().get(ONLY)?.text ?? '';
  let dueSave: ReturnType<typeof setTimeout> | undefined;

  function save() {
    clearTimeout(dueSave);
    dueSave = undefined;
    const text = getState();
    (text ? stored.put({ text }) : stored.remove([ONLY])).catch(activity.report);
  }

  function flush() {
    if (dueSave !== undefined) save();
  }

  return {
    getState,
    subscribe: typed.subscribe,
    save,
    flush,

    /** Empties the box. The stored text stays until the next save. */
    takeOut() {
      flush();
      typed.setState('');
    },

    set(text: string) {
      typed.setState(text);
      dueSave ??= setTimeout(flush, SAVED_WITHIN_MS);
    },

    watch: () => stopAll(services.lifecycle.onLeave(flush), flush),
  };
}
