import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useStores } from '../../contexts/stores';
import { useSelect } from '../../hooks/useSelect';
import { space } from '../../theme/tokens';
import { HabitMoods } from './HabitMoods';
import { MoodOverTime } from './MoodOverTime';
import { PracticeMinutes } from './PracticeMinutes';
import { YearOfMoods } from './YearOfMoods';

const styles = StyleSheet.create({ empty: { flexGrow: 1 }, card: { gap: space.lg } });

const SECTIONS = Object.entries({
  'Mood over time': MoodOverTime,
  'The year in moods': YearOfMoods,
  'Practice by week': PracticeMinutes,
  'Mood and habits': HabitMoods,
}).map(([title, Content]) => (
  <Section key={title} title={title}>
    <Card style={styles.card}>
      <Content />
    </Card>
  </Section>
));

const IN_FIRST_VIEW = SECTIONS.slice(0, 2);

const hasAny = ({ periods }: { periods: readonly string[] }) => periods.length > 0;

export default function InsightsScreen() {
  const navigation = useNavigation();
  const { records } = useStores();
  const written = useSelect(records.entries, hasAny);
  const practised = useSelect(records.practice, hasAny);
  const sections = useDeferredValue(SECTIONS, IN_FIRST_VIEW);

  return (
    <Screen title="Insights" subtitle="Patterns to notice, not marks to earn.">
      {written || practised ? (
        sections
      ) : (
        <Column testID="no-insights" style={styles.empty}>
          <EmptyState
            icon="stats-chart-outline"
            title="Nothing to draw yet"
            message="Note a mood when you write, or finish a practice, and your charts begin."
            action={{ label: 'Write an entry', onPress: () => navigation.navigate('NewEntry') }}
          />
        </Column>
      )}
    </Screen>
  );
}
