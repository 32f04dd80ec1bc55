import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type MomentsParams = {
  Moments: undefined;
};

export const momentsRoutes: Routes<MomentsParams> = {
  Moments: {
    path: 'moments',
    screen: lazyScreen(() => import('../../screens/Moments/MomentsScreen')),
  },
};
