import { lazyScreens } from '../lazyScreen';
import type { Routes } from './route';

export type MomentsParams = {
  Moments: undefined;
  Scene: { id: string };
};

const momentsScreen = lazyScreens(() => import('../../screens/Moments'));

export const momentsRoutes: Routes<MomentsParams> = {
  Moments: { path: 'moments', screen: momentsScreen('MomentsScreen') },
  Scene: { path: 'moments/:id', screen: momentsScreen('SceneScreen'), enters: 'fade' },
};
