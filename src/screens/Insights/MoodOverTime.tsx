import { useState } from 'react';
import { Loading } from '../../components/ui/EmptyState';
import { Segmented } from '../../components/ui/Segmented';
import { formatCount } from '../../rules/format';
import type { Unit } from '../../rules/history';
import { describeMood, formatMoodScore, mean, moodsIn } from '../../rules/insights';
import { Finding } from './Finding';
import { MoodLine } from './MoodLine';
import { useColumns } from './useColumns';
import { useDayMoods } from './useDayMoods';

const COUNTS = { day: 14, week: 12, month: 12 };

const RANGES = (['day', 'week', 'month'] as const).map((unit) => ({
  value: unit,
  label: formatCount(COUNTS[unit], unit),
}));

function Trend({ unit }: { unit: Unit }) {
  const { columns, whole } = useColumns(unit, COUNTS[unit]);
  const moods = useDayMoods(whole);
  if (!moods) return <Loading />;
  if (moods.size === 0) {
    return (
      <Finding
        title="No moods in this time"
        detail="Choose a mood when you write, and it is drawn here."
      />
    );
  }

  const averaged = columns.map((column) => {
    const noted = moodsIn(moods, column.span);
    return { ...column, average: noted.length > 0 ? mean(noted) : undefined };
  });
  const figures = averaged.flatMap(({ name, average }) =>
    average ? `${name}: ${formatMoodScore(average)}` : [],
  );
  return (
    <>
      <Finding
        title={describeMood(mean([...moods.values()]))}
        detail={`Your average over ${formatCount(moods.size, 'day')} with a mood`}
      />
      <MoodLine
        description={`Mood by ${unit}, from 1 to 5. ${figures.join('; ')}.`}
        columns={averaged}
      />
    </>
  );
}

export function MoodOverTime() {
  const [unit, setUnit] = useState<Unit>('day');
  return (
    <>
      <Segmented label="Time shown" options={RANGES} value={unit} onChange={setUnit} />
      <Trend unit={unit} />
    </>
  );
}
