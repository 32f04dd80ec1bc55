import { StyleSheet } from 'react-native';
import type { Day } from '../../rules/days';
import { formatDay } from '../../rules/format';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';

/** Names a day's month above its rows in a list. */
export const MonthHeading = ({ day }: { day: Day }) => (
  <Text variant="caption" color="muted" level={2} style={styles.month}>
    {formatDay(day, 'monthAndYear')}
  </Text>
);

const styles = StyleSheet.create({
  month: { marginLeft: space.xs, paddingTop: space.card, paddingBottom: space.md },
});
