import { getPathFromState, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '../contexts/stores';
import { SCHEME } from '../rules/links';
import { linking } from './linking';

// Where widgets and reminders lead. None of them holds typed text, or anything under way.
const WHOLE_IN_A_LINK = ['Tabs', 'Clock', 'Habit'];

export function useZoneChange(navigation: NavigationContainerRef<ReactNavigation.RootParamList>) {
  const { zoneChange } = useStores();

  useEffect(
    () =>
      zoneChange.watch({
        subscribe: (listener) => navigation.addListener('state', listener),
        link() {
          const state = navigation.isReady() ? navigation.getRootState() : undefined;
          return state?.routes.every(({ name }) => WHOLE_IN_A_LINK.includes(name))
            ? `${SCHEME}:/${getPathFromState(state, linking.config)}`
            : null;
        },
      }),
    [zoneChange, navigation],
  );
}
