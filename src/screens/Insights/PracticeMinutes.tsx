import { BarChart } from '../../components/domain/BarChart';
import { Loading } from '../../components/ui/EmptyState';
import { useStores } from '../../contexts/stores';
import { useRecordsIn } from '../../hooks/useRecordsIn';
import { formatCount } from '../../rules/format';
import { minutesIn, sum } from '../../rules/insights';
import { Finding } from './Finding';
import { useColumns } from './useColumns';

const WEEKS = 12;

export function PracticeMinutes() {
  const { columns, whole } = useColumns('week', WEEKS);
  const logs = useRecordsIn(useStores().records.practice, whole);
  if (!logs) return <Loading />;
  if (logs.length === 0) {
    return (
      <Finding
        title="No minutes to show yet"
        detail={`Breathing, exercises and scenes from the last ${WEEKS} weeks add up here.`}
      />
    );
  }

  const bars = columns.map((column, place) => ({
    ...column,
    value: minutesIn(logs, column.span),
    current: place === WEEKS - 1,
  }));
  const figures = bars.map(({ name, value }) => `${name}: ${value}`);
  return (
    <>
      <Finding
        title={`${formatCount(bars.at(-1)?.value ?? 0, 'minute')} this week`}
        detail={`${formatCount(sum(bars.map(({ value }) => value)), 'minute')} in the last ${WEEKS} weeks`}
      />
      <BarChart description={`Minutes of practice by week. ${figures.join('; ')}.`} bars={bars} />
    </>
  );
}
