import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether the user works in a way that needs the controls to stay: here, with a screen reader. */
export function useNeedsControls(): boolean {
  const [reading, setReading] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setReading, () => setReading(true));
    const changes = AccessibilityInfo.addEventListener('screenReaderChanged', setReading);
    return () => changes.remove();
  }, []);
  return reading;
}
