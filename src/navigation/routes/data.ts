import { lazyScreens } from '../lazyScreen';
import type { Routes } from './route';

export type DataParams = {
  Data: undefined;
  Restore: undefined;
};

const screen = lazyScreens(() => import('../../screens/Data'));

export const dataRoutes: Routes<DataParams> = {
  Data: { path: 'settings/data', screen: screen('DataScreen') },
  Restore: { path: 'restore', screen: screen('RestoreScreen'), always: true },
};
