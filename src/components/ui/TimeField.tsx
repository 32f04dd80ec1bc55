import { formatClockTime } from '../../rules/format';
import { clockTimeOf, momentShowing } from '../../rules/time';
import type { FieldProps, ValueProps } from './Field';
import { PickerField } from './PickerField';

/** The value is `HH:mm`, or empty while there is no time. */
export function TimeField({ value, onChange, ...field }: FieldProps & ValueProps) {
  return (
    <PickerField
      {...field}
      mode="time"
      shown={value ? formatClockTime(value) : undefined}
      startAt={momentShowing(value || '08:00')}
      onPick={(moment) => onChange(clockTimeOf(moment))}
    />
  );
}
