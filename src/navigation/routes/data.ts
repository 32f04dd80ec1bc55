import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type DataParams = {
  Data: undefined;
  Restore: undefined;
};

// One import for both, since code that two imports share would load at start-up.
const screen = (name: 'DataScreen' | 'RestoreScreen') =>
  lazyScreen(async () => ({ default: (await import('../../screens/Data/screens'))[name] }));

export const dataRoutes: Routes<DataParams> = {
  Data: { path: 'settings/data', screen: screen('DataScreen') },
  Restore: { path: 'restore', screen: screen('RestoreScreen'), always: true },
};
