import { Text } from '../../components/ui/Text';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useLargeText } from '../../hooks/useLargeText';
import { EVERY_WEEKDAY } from '../../rules/days';
import { formatWeekday } from '../../rules/format';
import { weekdaysFrom } from '../../rules/schedule';
import { TileChoice, TileField } from './TileChoice';

interface Props {
  value: number[];
  onChange(days: number[]): void;
  hint?: string;
  error?: string;
}

export function WeekdaysField({ value, onChange, ...field }: Props) {
  const variant = useLargeText() ? 'label' : 'tiny';
  const toggle = (weekday: number) =>
    onChange(EVERY_WEEKDAY.filter((each) => value.includes(each) !== (each === weekday)));
  return (
    <TileField role="group" label="Days" {...field}>
      {weekdaysFrom(useFirstWeekday()).map((weekday) => {
        const chosen = value.includes(weekday);
        return (
          <TileChoice
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            chosen={chosen}
            onPress={() => toggle(weekday)}
          >
            <Text variant={variant} color={chosen ? 'onAccent' : 'muted'} numberOfLines={1}>
              {formatWeekday(weekday, 'weekdayShort')}
            </Text>
          </TileChoice>
        );
      })}
    </TileField>
  );
}
