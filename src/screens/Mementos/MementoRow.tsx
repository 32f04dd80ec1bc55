import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { MoodLabel } from '../../components/domain/Mood';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { themedStyles } from '../../contexts/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { formatDay } from '../../rules/format';
import type { Memento } from '../../rules/mementos';
import { radius, space } from '../../theme/tokens';
import { KINDS } from './kinds';
import { RECORD_ROUTES, summarise } from './summary';

const ICON = 32;

export const MementoRow = memo(function MementoRow(memento: Memento) {
  const navigation = useNavigation();
  const styles = useStyles();
  const largeText = useLargeText();
  const { name, icon, tone } = KINDS[memento.kind];
  const { title, text, note, mood } = summarise(memento);

  return (
    <View style={styles.row}>
      {!largeText && (
        <View style={styles.rail}>
          <View style={styles.line} />
          <IconTile name={icon} tone={tone} size={ICON} />
        </View>
      )}
      <Card
        testID="memento"
        onPress={() => navigation.navigate(RECORD_ROUTES[memento.of], { id: memento.record.id })}
        style={styles.card}
      >
        <Row spread wrap style={styles.facts}>
          <Text variant="small" color="muted" style={styles.shrinks}>
            {name} · {formatDay(memento.day)}
          </Text>
          {!!mood && <MoodLabel mood={mood} />}
        </Row>
        {!!title && (
          <Row spread>
            <Text variant="strong" numberOfLines={2} style={styles.shrinks}>
              {title}
            </Text>
            {!!note && (
              <Text variant="label" color="accent" style={styles.whole}>
                {note}
              </Text>
            )}
          </Row>
        )}
        {!!text && (
          <Text
            variant={memento.of === 'quote' ? 'aside' : 'reading'}
            numberOfLines={title ? 2 : 3}
          >
            {text}
          </Text>
        )}
        {!title && !!note && (
          <Text variant="label" color="muted">
            {note}
          </Text>
        )}
      </Card>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.md },
  rail: { paddingTop: space.md },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: ICON / 2 - 1,
    width: 2,
    backgroundColor: colors.hairline,
  },
  card: {
    flex: 1,
    gap: space.xs,
    marginBottom: space.md,
    padding: space.lg,
    borderRadius: radius.field + 4,
  },
  facts: { rowGap: 0 },
  shrinks: { flexShrink: 1, minWidth: 0 },
  whole: { flexShrink: 0 },
}));
