import { TOUCH } from '../../../theme/tokens';
import { INK } from '../shade';
import type { VolumeSliderProps } from './VolumeSlider';

// The slider package's web version takes no keys.
export function VolumeSlider({ initial, step, onChange }: VolumeSliderProps) {
  return (
    <input
      type="range"
      aria-label="Volume"
      max={1}
      step={step}
      defaultValue={initial}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: TOUCH, accentColor: INK, colorScheme: 'dark' }}
    />
  );
}
