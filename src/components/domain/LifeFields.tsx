import { useToday } from '../../hooks/useToday';
import { addYears } from '../../rules/days';
import { LIFESPAN } from '../../rules/records/profile';
import { DateField } from '../ui/DateField';
import type { ValueProps } from '../ui/Field';
import { TextField } from '../ui/TextField';

interface Props extends ValueProps {
  error?: string;
  onSubmit(): void;
}

const TYPICAL_AGE = 30;

export function BirthDateField(props: Props) {
  return (
    <DateField
      {...props}
      label="Birth date"
      hint="Used only to draw your clock."
      startAt={addYears(useToday(), -TYPICAL_AGE)}
    />
  );
}

export const LifespanField = ({ onSubmit, ...props }: Props) => (
  <TextField
    {...props}
    label="Expected lifespan"
    hint={`In years, from ${LIFESPAN.min} to ${LIFESPAN.max}.`}
    inputMode="numeric"
    selectTextOnFocus
    blurOnSubmit={false}
    onSubmitEditing={onSubmit}
  />
);
