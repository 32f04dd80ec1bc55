import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';

const FIRST_SHOWN = 12;

interface Props<Option> {
  options: readonly Option[];
  nameOf?(option: Option): string;
  value: Option[];
  onChange(value: Option[]): void;
}

/** Any number of choices. A long list shows its first few, and whatever is chosen. */
export function ChipChoices<Option extends string | number>({
  options,
  nameOf = String,
  value,
  onChange,
}: Props<Option>) {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const shown = options.filter((option, at) => at < limit || value.includes(option));
  if (shown.length === 0) return null;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {shown.map((option) => {
        const others = value.filter((other) => other !== option);
        const selected = others.length < value.length;
        return (
          <Chip
            key={option}
            label={nameOf(option)}
            selected={selected}
            onPress={() => onChange(selected ? others : [...value, option])}
          />
        );
      })}
      {shown.length < options.length && (
        <Button label="Show more" kind="text" size="small" onPress={() => setLimit(limit * 4)} />
      )}
    </Row>
  );
}
