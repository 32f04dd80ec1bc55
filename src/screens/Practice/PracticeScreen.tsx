import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { TabScreen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useLargeText } from '../../hooks/useLargeText';
import { space } from '../../theme/tokens';
import { LastSevenDays } from './LastSevenDays';
import { Picture } from './Picture';

const PLACES = [
  { screen: 'Breathe', detail: 'For stress, focus and sleep', picture: 'rings' },
  { screen: 'Exercises', detail: 'Think it through, step by step', picture: 'porch' },
  { screen: 'Library', detail: 'The Stoics, in plain English', picture: 'book' },
  { screen: 'Moments', detail: 'Quiet scenes and natural sound', picture: 'sunrise' },
] as const;

export default function PracticeScreen() {
  const { navigate } = useNavigation();
  const stacked = useLargeText();
  return (
    <TabScreen title="Practice" subtitle="A few minutes is enough.">
      <Row gap="md" wrap style={styles.grid}>
        {PLACES.map(({ screen, detail, picture }) => (
          <Card
            key={screen}
            flush
            onPress={() => navigate(screen)}
            style={stacked ? styles.whole : styles.half}
          >
            <Picture name={picture} />
            <Column style={styles.words}>
              <Text variant="serifHeading">{screen}</Text>
              <Text variant="small" color="muted">
                {detail}
              </Text>
            </Column>
          </Card>
        ))}
      </Row>
      <LastSevenDays />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { width: '100%' },
  words: { gap: 2, padding: space.lg, paddingTop: space.md },
});
