import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

interface Props {
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  children: ReactNode;
}

/** Arrows to the previous and the next year, around the name of this one. */
export const YearStepper = ({ value, min, max, onChange, children }: Props) => (
  <Row spread>
    <Button
      label="Previous year"
      repeats
      icon="chevron-back"
      iconOnly
      kind="text"
      disabled={value <= min}
      onPress={() => onChange(value - 1)}
    />
    {children}
    <Button
      label="Next year"
      repeats
      icon="chevron-forward"
      iconOnly
      kind="text"
      disabled={value >= max}
      onPress={() => onChange(value + 1)}
    />
  </Row>
);
