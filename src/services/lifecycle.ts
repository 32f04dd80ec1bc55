import { AppState, type AppStateStatus } from 'react-native';

export interface Lifecycle {
  onReturn(listener: () => void): () => void;
  /** Also fires in the app switcher, from where the app can be killed without further notice. */
  onLeave(listener: () => void): () => void;
  /** The app is out of sight. Unlike leaving, a system prompt over the app doesn't count. */
  onBackground(listener: () => void): () => void;
}

const when = (matches: (state: AppStateStatus) => boolean) => (listener: () => void) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (matches(state)) listener();
  });
  return () => subscription.remove();
};

export const lifecycle: Lifecycle = {
  onReturn: when((state) => state === 'active'),
  onLeave: when((state) => state !== 'active'),
  onBackground: when((state) => state === 'background'),
};
