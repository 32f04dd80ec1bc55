import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type SettingsParams = {
  Settings: undefined;
  Paywall: undefined;
};

export const settingsRoutes: Routes<SettingsParams> = {
  Settings: {
    path: 'settings',
    screen: lazyScreen(() => import('../../screens/Settings/SettingsScreen')),
  },
  Paywall: {
    path: 'paywall',
    screen: lazyScreen(() => import('../../screens/Paywall/PaywallScreen')),
    enters: 'slide_from_bottom',
  },
};
