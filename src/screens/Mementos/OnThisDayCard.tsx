import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useToday } from '../../hooks/useToday';
import { yearOf } from '../../rules/days';
import { formatCount, formatDay } from '../../rules/format';
import { MOOD_NAMES } from '../../rules/records/entry';
import { space } from '../../theme/tokens';
import { KINDS } from './kinds';
import { RECORD_ROUTES, summarise } from './summary';
import { useOnThisDay } from './useMementos';

export function OnThisDayCard() {
  const navigation = useNavigation();
  const today = useToday();
  // A second one is enough to know that there are others to see.
  const { mementos } = useOnThisDay(2);
  const shown = mementos.find(({ of }) => of !== 'log') ?? mementos[0];
  if (!shown) return null;

  const { title, text, note, mood } = summarise(shown);
  const yearsAgo = Number(yearOf(today)) - Number(yearOf(shown.day));
  const seeAll = { label: 'See all', onPress: () => navigation.navigate('OnThisDay') };

  return (
    <Section title="On this day" action={mementos.length > 1 ? seeAll : undefined}>
      <Card
        hero
        onPress={() => navigation.navigate(RECORD_ROUTES[shown.of], { id: shown.record.id })}
        style={styles.card}
      >
        <Text variant="label" color="onAccent">
          {formatCount(yearsAgo, 'year')} ago
        </Text>
        {!!title && (
          <Text variant="serifHeading" color="onAccent" numberOfLines={2}>
            {title}
          </Text>
        )}
        {!!text && (
          <Text variant="reading" color="onAccent" numberOfLines={3}>
            {text}
          </Text>
        )}
        <Text variant="small" color="onAccent">
          {[KINDS[shown.kind].name, formatDay(shown.day), note, mood && MOOD_NAMES[mood]]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
