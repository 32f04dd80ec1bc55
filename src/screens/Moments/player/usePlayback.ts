import { useEffect, useState } from 'react';
import { useStores } from '../../../contexts/stores';
import type { Scene } from '../../../data/scenes';
import { openSoundLoop } from '../../../services/soundLoop';
import { createPlayback } from '../../../stores/playback';
import { mayAutoplay } from './mayAutoplay';

export function usePlayback(scene: Scene) {
  const stores = useStores();
  const [playback] = useState(() =>
    createPlayback(stores, scene, (listeners) =>
      openSoundLoop(scene.audioAsset, { ...listeners, lockScreenTitle: scene.title }),
    ),
  );
  useEffect(() => {
    if (mayAutoplay()) playback.play();
    return playback.watch();
  }, [playback]);
  return playback;
}
