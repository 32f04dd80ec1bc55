import type { Quote } from '../../contract/content/quote';
import { dayOfYear, type Day } from './days';
import { unlocked } from './limits';

export function quoteForDay(day: Day, quotes: readonly Quote[], paid: boolean): Quote | undefined {
  const available = unlocked(paid, quotes);
  return available[dayOfYear(day) % available.length];
}

/** A quote as it is copied or shared. */
export function quoteAsText(quote: { text: string; author: string | null; source: string | null }) {
  const credit = [quote.author, quote.source].filter(Boolean).join(', ');
  return credit ? `“${quote.text}”\n— ${credit}` : `“${quote.text}”`;
}
