import { EmptyState } from '../../components/ui/EmptyState';
import { formatDay } from '../../rules/format';
import { NO_FILTERS } from '../../rules/journal/search';
import type { Browsing } from './useBrowsing';

export function NothingFound({ browsing, onNew }: { browsing: Browsing; onNew(): void }) {
  const { searching, calendar, choose } = browsing;
  if (searching) {
    const showAll = () => choose({ query: '', filters: NO_FILTERS, calendar: null });
    return (
      <EmptyState
        icon="search-outline"
        tone="muted"
        title="No entries found"
        message="Try other words or fewer filters."
        action={{ label: 'Show all entries', onPress: showAll }}
      />
    );
  }
  if (calendar) {
    const { day, month } = calendar;
    return (
      <EmptyState
        icon="create-outline"
        title={`Nothing ${day ? `on ${formatDay(day, 'short')}` : `in ${formatDay(month, 'monthAndYear')}`}`}
        message={day ? 'You can still write about it.' : 'Choose a day to write about it.'}
        action={day && { label: 'Write for this day', onPress: onNew }}
      />
    );
  }
  return (
    <EmptyState
      icon="book-outline"
      title="No entries yet"
      message="A line or two is enough. What you write here is for you alone."
      action={{ label: 'Write your first entry', onPress: onNew }}
    />
  );
}
