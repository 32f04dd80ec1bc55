import { z } from 'zod/v3';
import { quoteSchema } from '../../contract/content/quote';
import bundledQuotes from '../data/quotes.json';
import { withAdded } from '../rules/catalogue';
import { quoteForDay } from '../rules/dailyQuote';
import { dayOf, daySchema, type Day } from '../rules/days';
import type { SavedQuote } from '../rules/records/reading';
import { instantSchema } from '../rules/time';
import type { Content } from './content';
import type { Core } from './core';
import { ONLY } from './storage/database';
import type { Subscription } from './subscription';
import { stopAll } from './watching';

const pinSchema = z.object({ day: daySchema, quote: quoteSchema, updatedAt: instantSchema });

type Excerpt = Pick<SavedQuote, 'quoteId' | 'text' | 'author' | 'source' | 'passage'>;

export const isSameExcerpt = (
  a: Pick<Excerpt, 'text' | 'source'>,
  b: Pick<Excerpt, 'text' | 'source'>,
) => a.text === b.text && a.source === b.source;

export function createQuotes(core: Core, content: Content, subscription: Subscription) {
  const { services, database, records, calendar, activity } = core;
  // Today's quote is pinned, so that subscribing or new content doesn't change it at noon.
  const pin = database.single('dailyQuote', pinSchema);

  function forDay(day: Day) {
    const pinned = pin.getState().get(ONLY);
    if (pinned?.day === day) return pinned.quote;
    return quoteForDay(
      day,
      withAdded(bundledQuotes, content.getState().quotes),
      subscription.isPaid(),
    );
  }

  function pinToday() {
    const day = calendar.getState().today;
    if (pin.getState().get(ONLY)?.day === day || !records.profile.getState().get(ONLY)) return;
    const quote = forDay(day);
    if (quote) pin.put({ day, quote }).catch(activity.report);
  }

  return {
    forDay,

    /** Saves a quote or a highlight, unless it is saved already. */
    async save(excerpt: Excerpt) {
      await records.savedQuotes.loadAll();
      if (
        records.savedQuotes
          .getState()
          .all()
          .some((saved) => isSameExcerpt(saved, excerpt))
      )
        return 'saved';
      const now = new Date();
      activity.log('quote_saved');
      return records.savedQuotes.put({
        ...excerpt,
        id: services.newId(),
        day: dayOf(now),
        savedAt: now.toISOString(),
      });
    },

    watch() {
      pinToday();
      return stopAll(calendar.subscribe(pinToday), records.profile.subscribe(pinToday));
    },
  };
}

export type Quotes = ReturnType<typeof createQuotes>;
