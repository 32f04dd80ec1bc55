import { MonthCalendar, type DayLook } from '../../components/domain/MonthCalendar';
import { useTheme } from '../../contexts/theme';
import { monthOf, type Day } from '../../rules/days';
import { findEntries } from '../../rules/journal/search';
import { MOOD_NAMES } from '../../rules/records/entry';
import type { Browsing, CalendarPlace } from './useBrowsing';
import { countEntries } from './wording';

/** Marks the days whose entries fit the search, each with its latest mood. */
export function JournalCalendar({ browsing, place }: { browsing: Browsing; place: CalendarPlace }) {
  const { months, words, filters, choose } = browsing;
  const { moods } = useTheme().palette;
  const { entries } = findEntries(months, { words, filters, within: monthOf(place.month) });

  function lookOf(day: Day): DayLook {
    const written = entries.filter((entry) => entry.day === day);
    const mood = written.find((entry) => entry.mood)?.mood ?? undefined;
    const chosen = day === place.day;
    if (written.length === 0) return chosen ? { fill: 'solid', says: 'chosen' } : {};
    return {
      fill: chosen ? 'solid' : 'accent',
      dot: mood && moods[mood],
      says: [countEntries(written.length), mood && MOOD_NAMES[mood], chosen && 'chosen']
        .filter(Boolean)
        .join(', '),
    };
  }

  return (
    <MonthCalendar
      month={place.month}
      onMonthChange={(month) => choose({ calendar: { month } })}
      lookOf={lookOf}
      onPressDay={(day) =>
        choose({ calendar: { month: day, day: day === place.day ? undefined : day } })
      }
    />
  );
}
