import type { View } from 'react-native';

// The browser goes on from where focus last was, and letting go of it leaves no ring.
export function readFrom(view: View) {
  const element = view as unknown as HTMLElement;
  element.focus({ preventScroll: true });
  element.blur();
}
