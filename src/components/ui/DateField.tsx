import { dayOf, daySchema, noonOf, type Day } from '../../rules/days';
import { formatDay } from '../../rules/format';
import type { FieldProps, ValueProps } from './Field';
import { PickerField } from './PickerField';

/** The value is text, empty while there is no date. Check it with `typedDaySchema`. */
export interface DateFieldProps extends FieldProps, ValueProps {
  optional?: boolean;
  /** Where a phone's picker opens while there is no date. */
  startAt?: Day;
  /** Enter was pressed in a typed date. */
  onSubmit?(): void;
}

export function DateField({ value, onChange, optional, startAt, ...field }: DateFieldProps) {
  const day = daySchema.safeParse(value).data;
  return (
    <PickerField
      {...field}
      mode="date"
      shown={day && formatDay(day, 'long')}
      startAt={noonOf(day ?? startAt ?? dayOf(new Date()))}
      yearFirst={!day && !!startAt}
      onPick={(moment) => onChange(dayOf(moment))}
      onClear={optional ? () => onChange('') : undefined}
    />
  );
}
