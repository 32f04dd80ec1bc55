import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type ClockParams = {
  Clock: undefined;
  EditClock: undefined;
  LifeYear: { age: string };
};

export const clockRoutes: Routes<ClockParams> = {
  Clock: { path: 'clock', screen: lazyScreen(() => import('../../screens/Clock/ClockScreen')) },
  EditClock: {
    path: 'clock/edit',
    screen: lazyScreen(() => import('../../screens/Clock/EditClockScreen')),
    enters: 'slide_from_bottom',
  },
  LifeYear: {
    path: 'clock/age/:age',
    screen: lazyScreen(() => import('../../screens/Clock/LifeYearScreen')),
  },
};
