import { AppState } from 'react-native';

export interface Lifecycle {
  onReturn(listener: () => void): () => void;
  /** Also fires in the app switcher, from where the app can be killed without further notice. */
  onLeave(listener: () => void): () => void;
}

const whenActiveIs = (active: boolean) => (listener: () => void) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === active) listener();
  });
  return () => subscription.remove();
};

export const lifecycle: Lifecycle = { onReturn: whenActiveIs(true), onLeave: whenActiveIs(false) };
