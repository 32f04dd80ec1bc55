import type { LinkingOptions } from '@react-navigation/native';
import { linkTo } from '../rules/links';
import { routes } from './routes';

export const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: [linkTo()],
  // Expo's own modules, such as the dev client, open the app through our scheme too.
  filter: (url) => !url.startsWith(linkTo('expo-')),
  config: {
    // A link always has the tabs beneath it, so Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: { path: 'today', alias: [''] },
          Journal: 'journal',
          Practice: 'practice',
          Plan: ':section(habits|goals)',
          Mementos: 'mementos',
        },
      },
      Onboarding: 'welcome',
      ...Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path])),
      Unknown: '*',
    },
  },
};
