import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on for as long as it is rendered. */
export function StayAwake() {
  // A browser may refuse the wake lock, and there is then nothing to let go of.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
