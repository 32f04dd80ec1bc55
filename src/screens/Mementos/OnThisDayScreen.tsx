import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, ScreenTitle } from '../../components/ui/Screen';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../rules/format';
import { Timeline } from './Timeline';
import { useOnThisDay } from './useMementos';

export default function OnThisDayScreen() {
  const found = useOnThisDay(Infinity);
  const subtitle = `${formatDay(useToday(), 'short')}, in earlier years`;
  return (
    <Screen fixed>
      <Timeline
        {...found}
        header={<ScreenTitle title="On this day" subtitle={subtitle} />}
        empty={
          <EmptyState
            icon="calendar-outline"
            title="Nothing from this day yet"
            message="What you write today will be here next year."
          />
        }
      />
    </Screen>
  );
}
