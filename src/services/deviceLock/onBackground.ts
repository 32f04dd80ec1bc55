import { AppState } from 'react-native';

export function onBackground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') listener();
  });
  return () => subscription.remove();
}
