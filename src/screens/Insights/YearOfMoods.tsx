import { useState } from 'react';
import { MoodLabel } from '../../components/domain/Mood';
import { YearStepper } from '../../components/domain/YearStepper';
import { Loading } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { useSelect } from '../../hooks/useSelect';
import { useToday } from '../../hooks/useToday';
import { yearOf } from '../../rules/days';
import { spanOfYear } from '../../rules/history';
import { MOODS } from '../../rules/records/entry';
import { MoodMosaic } from './MoodMosaic';
import { useDayMoods } from './useDayMoods';

export function YearOfMoods() {
  const thisYear = Number(yearOf(useToday()));
  const firstMonth = useSelect(useStores().records.entries, (view) => view.periods.at(-1));
  const [year = thisYear, setYear] = useState<number>();
  const span = spanOfYear(year);
  const moods = useDayMoods(span);

  return (
    <>
      <YearStepper
        value={year}
        min={firstMonth ? parseInt(firstMonth, 10) : thisYear}
        max={thisYear}
        onChange={setYear}
      >
        <Text variant="serifHeading" aria-live="polite">
          {year}
        </Text>
      </YearStepper>
      {moods ? <MoodMosaic newYear={span.from} moods={moods} /> : <Loading />}
      <Row wrap spread gap="xs">
        {MOODS.map((mood) => (
          <MoodLabel key={mood} mood={mood} />
        ))}
      </Row>
    </>
  );
}
