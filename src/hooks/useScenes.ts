import { SCENES, type Scene } from '../data/scenes';
import { useContent } from './useContent';

export const useScenes = (): readonly Scene[] => useContent('scenes', SCENES);
