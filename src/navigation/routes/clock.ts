import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type ClockParams = {
  Clock: undefined;
};

export const clockRoutes: Routes<ClockParams> = {
  Clock: { path: 'clock', screen: lazyScreen(() => import('../../screens/Clock/ClockScreen')) },
};
