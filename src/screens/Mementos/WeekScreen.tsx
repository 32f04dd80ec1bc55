import { useCallback } from 'react';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, ScreenTitle } from '../../components/ui/Screen';
import { useGoBack } from '../../hooks/useGoBack';
import { useParams } from '../../hooks/useParams';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { addDays, daySchema, type Day } from '../../rules/days';
import { formatDay, formatNumber } from '../../rules/format';
import { isInSpan, overlap, spanOfYear } from '../../rules/history';
import { firstDayOfWeek, weekNumbering } from '../../rules/lifeWeeks';
import { Timeline } from './Timeline';
import { useMementos } from './useMementos';

function Week({ birthDate, week }: { birthDate: Day; week: number }) {
  const from = firstDayOfWeek(birthDate, week);
  const to = addDays(from, 6);
  const spanIn = useCallback((year: string) => overlap(spanOfYear(year), { from, to }), [from, to]);
  const found = useMementos({ spanIn, enough: Infinity });
  const goBack = useGoBack();
  return (
    <Screen fixed>
      <Timeline
        {...found}
        header={
          <ScreenTitle
            title={`Week ${formatNumber(week + 1)}`}
            subtitle={`${formatDay(from)} to ${formatDay(to)}`}
          />
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title="Nothing kept from this week"
            message="Not every week needs a record."
            action={{ label: 'Go back', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}

export default function WeekScreen() {
  const { birthDate } = useProfile();
  const today = useToday();
  const start = daySchema.safeParse(useParams<'WeekMementos'>().start).data;
  if (!start || !isInSpan(start, { from: birthDate, to: today })) return <GoneScreen what="week" />;
  return <Week birthDate={birthDate} week={weekNumbering(birthDate)(start)} />;
}
