import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ScreenTitle } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { formatDay, formatDuration } from '../../rules/format';
import { space } from '../../theme/tokens';
import { KINDS } from './kinds';
import { RecordScreen } from './RecordScreen';

const PRACTICES = {
  breath: { spent: 'spent breathing', again: 'Breathe again', route: 'Breathe' },
  exercise: { spent: 'spent on this exercise', again: 'Choose an exercise', route: 'Exercises' },
  moment: { spent: 'spent with this scene', again: 'Choose a scene', route: 'Moments' },
} as const;

export default function PracticeLogScreen() {
  const navigation = useNavigation();
  return (
    <RecordScreen
      collection={useStores().records.practice}
      what="session"
      consequence="It will leave Mementos, and no longer count in Insights."
    >
      {({ kind, title, day, seconds }) => (
        <>
          <ScreenTitle title={title || KINDS[kind].name} subtitle={formatDay(day, 'full')} />
          <Card style={styles.card}>
            <IconTile name={KINDS[kind].icon} size={56} />
            <Text variant="figure">{formatDuration(seconds)}</Text>
            <Text color="muted" centered>
              {PRACTICES[kind].spent}
            </Text>
          </Card>
          <Button
            label={PRACTICES[kind].again}
            kind="outlined"
            onPress={() => navigation.navigate(PRACTICES[kind].route)}
          />
        </>
      )}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, paddingVertical: space.section },
});
