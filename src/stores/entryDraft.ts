import { createStore } from 'zustand/vanilla';
import type { Day } from '../rules/days';
import { intoParts, isBlank, sequelOf } from '../rules/journal/writing';
import { isKept, type Entry } from '../rules/records/entry';
import { nowInstant } from '../rules/time';
import type { Core } from './core';
import type { SaveOutcome } from './storage/writer';
import { stopAll } from './watching';

const PAUSE_MS = 300;
const STEADY_TYPING_MS = 1500;

type DraftStatus = 'untouched' | 'saving' | 'saved' | 'notSaved' | 'empty';

/** An entry in the editor, which saves itself. Text past the limit is stored in sequels. */
export function createEntryDraft(core: Core, opened: Entry) {
  const { services, database, calendar, activity, notices } = core;
  const { entries } = core.records;
  const store = createStore(() => ({ entry: opened, status: 'untouched' as DraftStatus }));
  const inJournal = () => entries.getState().get(opened.id);
  const written = new Set(inJournal() ? [opened.id] : []);
  let parts: Entry[] = [];
  let unsaved = false;
  let lastSave = Promise.resolve();
  let pause: ReturnType<typeof setTimeout> | undefined;
  let deadline: typeof pause;

  function partsFor(entry: Entry) {
    if (!isBlank(entry)) return intoParts(entry, parts, services.newId);
    // Emptying an entry may be a slip, so what it held waits in Recently deleted.
    return isBlank(opened) ? [] : [{ ...opened, deletedAt: nowInstant() }];
  }

  async function landed(...outcomes: SaveOutcome[]) {
    if (!outcomes.includes('pending')) return;
    store.setState({ status: 'notSaved' });
    await database.settled();
  }

  // Sequels, then the first part, then what they replace: a kill at any point leaves the whole text.
  async function write(plan: Entry[]) {
    let [first] = plan;
    for (const { id } of plan) written.add(id);
    if (first && plan.length > 1) {
      const outcomes = await Promise.all(plan.slice(1).map(entries.saveDraft));
      const before = inJournal();
      await landed(...outcomes);
      if (plan !== parts) return;
      // It was reopened and changed while this waited for room, so both texts are kept.
      if (inJournal() !== before) first = { ...first, id: services.newId() };
    }
    if (first) await landed(await entries.saveDraft(first));
    const replaced = [...written].filter((id) => !plan.some((part) => part.id === id));
    if (plan !== parts || replaced.length === 0) return;
    for (const id of replaced) written.delete(id);
    await landed(await entries.remove(replaced));
  }

  async function save(entry: Entry) {
    try {
      unsaved = false;
      await write((parts = partsFor(entry)));
      if (store.getState().entry === entry)
        store.setState({ status: isBlank(entry) ? 'empty' : 'saved' });
    } catch (error) {
      unsaved = true;
      store.setState({ status: 'notSaved' });
      activity.report(error);
    }
  }

  function flush() {
    clearTimeout(pause);
    clearTimeout(deadline);
    deadline = undefined;
    if (unsaved) lastSave = save(store.getState().entry);
  }

  function change(fields: Partial<Entry>) {
    store.setState(({ entry, status }) => ({
      entry: { ...entry, ...fields },
      status: status === 'notSaved' && database.writeStatus.getState().failure ? status : 'saving',
    }));
    unsaved = true;
    clearTimeout(pause);
    pause = setTimeout(flush, PAUSE_MS);
    deadline ??= setTimeout(flush, STEADY_TYPING_MS);
  }

  // A blank page that was left open overnight belongs to the day on which it is written.
  function followDay(today: Day, before: Day) {
    const { entry, status } = store.getState();
    if (today !== before && entry.day === before && status === 'untouched' && !inJournal())
      store.setState({ entry: { ...entry, day: today, createdAt: nowInstant() } });
  }

  async function close() {
    flush();
    await lastSave;
    const [first] = parts;
    if (!first) return;
    activity.log(isKept(first) ? 'entry_saved' : 'entry_deleted');
    if (!isKept(first)) notices.show('Moved to Recently deleted');
    await Promise.all(parts.map(({ id }) => entries.foldDraft(id)));
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    wasStored: written.size > 0,
    change,
    flush,

    delete() {
      change({ deletedAt: nowInstant() });
      flush();
    },

    /** Where to go on writing once this entry is full: the sequel that holds the end of the text. */
    sequel(): Entry {
      flush();
      const { entry } = store.getState();
      return parts.slice(1).pop() ?? sequelOf(entry, { id: services.newId(), body: '' });
    },

    /** Saves whenever the app is left. The function that it returns saves and closes the entry. */
    watch() {
      const stop = stopAll(
        services.lifecycle.onLeave(flush),
        calendar.subscribe((now, was) => followDay(now.today, was.today)),
      );
      return () => {
        stop();
        close().catch(activity.report);
      };
    },
  };
}

export type EntryDraft = ReturnType<typeof createEntryDraft>;
