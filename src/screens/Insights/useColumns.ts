import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../rules/format';
import { recentSpans, type Unit } from '../../rules/history';

const LABELS = 4;

/** A chart's recent days, weeks or months, each with its spoken name, and a few with an axis label. */
export function useColumns(unit: Unit, count: number) {
  const today = useToday();
  const spans = recentSpans(today, unit, count, useFirstWeekday());
  const every = Math.ceil(count / LABELS);
  const columns = spans.map((span, place) => {
    const date = formatDay(span.from, unit === 'month' ? 'monthShort' : 'short');
    return {
      span,
      name: unit === 'week' ? `Week of ${date}` : date,
      label: place % every === Math.floor((every - 1) / 2) ? date : undefined,
    };
  });
  return { columns, whole: { from: spans[0]?.from ?? today, to: today } };
}
