import { typedDaySchema } from '../../rules/days';
import { formatDay } from '../../rules/format';
import type { DateFieldProps } from './DateField';
import { TextField } from './TextField';

export function DateField({
  label,
  hideLabel,
  hint,
  error,
  value,
  onChange,
  onSubmit,
}: DateFieldProps) {
  const day = typedDaySchema.safeParse(value).data;
  return (
    <TextField
      {...{ label, hideLabel, error, value, onChange }}
      hint={day ? formatDay(day, 'full') : hint}
      placeholder="YYYY-MM-DD"
      autoComplete="off"
      blurOnSubmit={false}
      onSubmitEditing={() => onSubmit?.()}
    />
  );
}
