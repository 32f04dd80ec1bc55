import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { stopAll } from '../stores/watching';

interface Readable<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

/**
 * Reads from a store or a collection. `select` must return something that the state already holds,
 * not a new array or object. A screen that is out of sight catches up when it is shown again, so
 * typing never pays for the lists behind the editor.
 */
export function useSelect<State, Selected = State>(
  store: Readable<State>,
  select?: (state: State) => Selected,
): Selected {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) =>
      screen
        ? stopAll(
            store.subscribe(() => screen.isFocused() && notify()),
            screen.addListener('focus', notify),
          )
        : store.subscribe(notify),
    [store, screen],
  );
  return useSyncExternalStore(subscribe, () =>
    select ? select(store.getState()) : store.getState(),
  ) as Selected;
}
