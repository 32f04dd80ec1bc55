export { MomentsScreen } from './MomentsScreen';
export { SceneScreen } from './SceneScreen';
