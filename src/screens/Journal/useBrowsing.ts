import { useMemo, useState } from 'react';
import { useStores } from '../../contexts/stores';
import { useSelect } from '../../hooks/useSelect';
import { monthOf, type Day } from '../../rules/days';
import {
  findEntries,
  hasFilters,
  NO_FILTERS,
  searchWords,
  type Found,
} from '../../rules/journal/search';

const FIRST_PAGE = 30;
const WAITING: Found = { entries: [], rest: 'loading' };

export interface CalendarPlace {
  /** Any day of the month that is shown. */
  month: Day;
  day?: Day;
}

/** What the list is narrowed to, and as many of the entries that fit as have been scrolled to. */
export function useBrowsing() {
  const months = useSelect(useStores().records.entries);
  const [choices, setChoices] = useState({
    query: '',
    filters: NO_FILTERS,
    calendar: null as CalendarPlace | null,
    limit: FIRST_PAGE,
  });
  const { query, filters, calendar, limit } = choices;
  const words = useMemo(() => searchWords(query), [query]);
  const within = calendar ? (calendar.day ?? monthOf(calendar.month)) : undefined;
  const searching = words.length > 0 || hasFilters(filters);
  const found = useMemo(
    () =>
      searching && !months.complete
        ? WAITING
        : findEntries(months, { words, filters, within }, limit),
    [months, searching, words, filters, within, limit],
  );
  const choose = (changes: Partial<typeof choices>) =>
    setChoices((current) => ({ ...current, limit: FIRST_PAGE, ...changes }));

  return {
    ...choices,
    months,
    words,
    searching,
    found,
    choose,
    showMore: () => found.rest === 'more' && choose({ limit: limit * 2 }),
  };
}

export type Browsing = ReturnType<typeof useBrowsing>;
