import { z } from 'zod/v3';
import { dayOf, daySchema } from '../rules/days';
import { deletedEntries, searchTextsIn } from '../rules/journal/months';
import type { Entry } from '../rules/records/entry';
import { instantSchema } from '../rules/time';
import type { Core } from './core';
import { stopAll } from './watching';

export const DAYS_OF_USE_KEPT = 30;

const MONTHS_PREPARED_AT_ONCE = 6;

const staySchema = z.object({
  key: z.string(),
  daysOfUse: z.array(daySchema),
  updatedAt: instantSchema,
});

// An entry that is restored and deleted again starts afresh.
const stayKey = (entry: Entry) => `${entry.id}/${entry.deletedAt}`;

export function createJournal({ services, database, records, calendar, activity }: Core) {
  const { entries } = records;
  // The days on which the app was used since each deletion. A clock set years ahead adds only one.
  const stays = database.collection({
    name: 'recentlyDeleted',
    schema: staySchema,
    keyOf: (stay) => stay.key,
  });
  const daysOfUseSince = (entry: Entry) => stays.getState().get(stayKey(entry))?.daysOfUse ?? [];
  const daysLeft = (entry: Entry) => DAYS_OF_USE_KEPT - daysOfUseSince(entry).length;
  const deleted = () => deletedEntries(entries.getState());

  async function countDayOfUse() {
    const { today } = calendar.getState();
    const counted = deleted().flatMap((entry) => {
      const days = daysOfUseSince(entry);
      const isNewDay = !days.includes(today) && dayOf(new Date(entry.deletedAt ?? 0)) !== today;
      return isNewDay ? { key: stayKey(entry), daysOfUse: [...days, today] } : [];
    });
    if (counted.length > 0) await stays.put(...counted);

    const expired = deleted().filter((entry) => daysLeft(entry) <= 0);
    if (expired.length > 0) await entries.remove(expired.map((entry) => entry.id));

    const current = new Set(deleted().map(stayKey));
    const ended = stays
      .getState()
      .all()
      .filter(({ key }) => !current.has(key));
    if (ended.length > 0) await stays.remove(ended.map(({ key }) => key));
  }

  function watch() {
    let inFront = true;
    let preparing: ReturnType<typeof setTimeout> | undefined;

    function noteUse() {
      if (inFront && entries.getState().complete) countDayOfUse().catch(activity.report);
    }

    // In short steps behind the screens, so that the first search is as quick as any other.
    function prepareSearch(from = 0) {
      const { periods, inPeriod } = entries.getState();
      const to = from + MONTHS_PREPARED_AT_ONCE;
      for (const period of periods.slice(from, to)) searchTextsIn(inPeriod(period));
      if (to < periods.length) preparing = setTimeout(() => prepareSearch(to));
    }

    function onHistoryLoaded() {
      noteUse();
      prepareSearch();
    }

    if (entries.getState().complete) onHistoryLoaded();
    return stopAll(
      entries.subscribe((now, was) => now.complete && !was.complete && onHistoryLoaded()),
      calendar.subscribe(noteUse),
      services.lifecycle.onLeave(() => (inFront = false)),
      services.lifecycle.onReturn(() => {
        inFront = true;
        noteUse();
      }),
      () => clearTimeout(preparing),
    );
  }

  return { stays, daysLeft, watch };
}
