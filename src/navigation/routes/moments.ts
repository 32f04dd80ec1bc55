import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type MomentsParams = {
  Moments: undefined;
  Scene: { id: string };
};

const momentsScreen = (name: keyof typeof import('../../screens/Moments')) =>
  lazyScreen(async () => ({ default: (await import('../../screens/Moments'))[name] }));

export const momentsRoutes: Routes<MomentsParams> = {
  Moments: { path: 'moments', screen: momentsScreen('MomentsScreen') },
  Scene: { path: 'moments/:id', screen: momentsScreen('SceneScreen'), enters: 'fade' },
};
