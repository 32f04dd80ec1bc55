import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { TOUCH } from '../../../theme/tokens';
import { INK } from '../shade';

export interface VolumeSliderProps {
  initial: number;
  step: number;
  onChange(volume: number): void;
}

export function VolumeSlider({ initial, step, onChange }: VolumeSliderProps) {
  // Handing the slider its own value back would pull at the thumb during a drag.
  const [value] = useState(initial);
  return (
    <Slider
      accessibilityLabel="Volume"
      value={value}
      step={step}
      tapToSeek
      onValueChange={onChange}
      thumbTintColor={INK}
      minimumTrackTintColor={INK}
      maximumTrackTintColor={`${INK}66`}
      style={{ flex: 1, height: TOUCH }}
    />
  );
}
