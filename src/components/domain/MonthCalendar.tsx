import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useColors } from '../../contexts/theme';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useToday } from '../../hooks/useToday';
import {
  addDays,
  addMonths,
  daysBetween,
  EVERY_WEEKDAY,
  monthOf,
  startOfMonth,
  startOfWeek,
  type Day,
} from '../../rules/days';
import { formatDay } from '../../rules/format';
import { radius, space, TOUCH } from '../../theme/tokens';
import { fonts, typeStyle } from '../../theme/typography';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TONES } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const FILLS = { ...TONES, solid: { ground: 'accent', ink: 'onAccent' } } as const;
const NUMBER = typeStyle(fonts.sansBold, 14, 20, 1.4);

export interface DayLook {
  fill?: keyof typeof FILLS;
  /** The colour of a dot under the number. */
  dot?: string;
  /** Said after the date, such as "done" or "2 entries". */
  says?: string;
}

interface Props {
  /** Any day of the month that is shown. */
  month: Day;
  onMonthChange(month: Day): void;
  lookOf(day: Day): DayLook;
  onPressDay(day: Day): void;
  children?: ReactNode;
}

/** A card with a month up to today. */
export function MonthCalendar({ month, onMonthChange, lookOf, onPressDay, children }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const first = startOfMonth(month);
  const next = addMonths(first, 1);
  const corner = startOfWeek(first, useFirstWeekday());
  const weeks = Array.from({ length: Math.ceil(daysBetween(corner, next) / 7) }, (_, week) =>
    EVERY_WEEKDAY.map((offset) => addDays(corner, week * 7 + offset)),
  );

  function renderDay(day: Day) {
    if (monthOf(day) !== monthOf(first)) return <View key={day} style={styles.cell} />;
    const { fill, dot, says } = lookOf(day);
    const label = [formatDay(day, 'full'), says].filter(Boolean).join(', ');
    return (
      <Touchable
        key={day}
        aria-label={label}
        disabled={day > today}
        onPress={() => onPressDay(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.tile,
            fill && { backgroundColor: colors[FILLS[fill].ground] },
            day === today && styles.today,
          ]}
        >
          <Text
            color={fill ? FILLS[fill].ink : 'text'}
            maxFontSizeMultiplier={NUMBER.maxScale}
            style={NUMBER.style}
          >
            {Number(day.slice(8))}
          </Text>
          {!!dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
        </View>
      </Touchable>
    );
  }

  return (
    <Card style={styles.calendar}>
      <Row>
        <Button
          label="Previous month"
          repeats
          icon="chevron-back"
          iconOnly
          kind="text"
          onPress={() => onMonthChange(addMonths(first, -1))}
        />
        <Text variant="strong" centered aria-live="polite" style={styles.fill}>
          {formatDay(first, 'monthAndYear')}
        </Text>
        <Button
          label="Next month"
          repeats
          icon="chevron-forward"
          iconOnly
          kind="text"
          disabled={next > today}
          onPress={() => onMonthChange(next)}
        />
      </Row>
      <View aria-hidden style={[styles.week, styles.names]}>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="tiny" color="muted" centered style={styles.fill}>
            {formatDay(day, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0]} style={styles.week}>
          {days.map(renderDay)}
        </View>
      ))}
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  // On the narrowest phones it reaches into the gutters, to keep its days thumb-sized.
  calendar: {
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * TOUCH + space.xs,
    padding: space.md,
  },
  fill: { flex: 1 },
  week: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH },
  names: { paddingVertical: space.sm },
  cell: { flex: 1, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.amber },
  dot: { position: 'absolute', bottom: 2, width: 5, height: 5, borderRadius: 2 },
}));
