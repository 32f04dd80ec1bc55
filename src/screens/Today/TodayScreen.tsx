import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { TabScreen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../rules/format';
import { ClockCard } from './ClockCard';
import { DailyQuote } from './DailyQuote';
import { QuickTiles } from './QuickTiles';
import { RoutineCard } from './RoutineCard';
import { TasksDue } from './TasksDue';
import { TodayHabits } from './TodayHabits';

export default function TodayScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const quote = useStores().quotes.forDay(today);
  return (
    <TabScreen
      title="Today"
      subtitle={formatDay(today, 'weekdayAndDate')}
      actions={
        <Button
          label="Settings"
          icon="settings-outline"
          iconOnly
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {quote && <DailyQuote quote={quote} />}
      <RoutineCard />
      <ClockCard />
      <TodayHabits />
      <TasksDue />
      <QuickTiles />
    </TabScreen>
  );
}
