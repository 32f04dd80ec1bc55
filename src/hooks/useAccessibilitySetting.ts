import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const READERS = {
  reduceMotion: 'isReduceMotionEnabled',
  screenReader: 'isScreenReaderEnabled',
} as const;

export function useAccessibilitySetting(setting: keyof typeof READERS): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => {
    // Where the device can't say, on is the safe answer.
    AccessibilityInfo[READERS[setting]]().then(setOn, () => setOn(true));
    const subscription = AccessibilityInfo.addEventListener(`${setting}Changed`, setOn);
    return () => subscription.remove();
  }, [setting]);
  return on;
}
