import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStores } from '../../../contexts/stores';
import type { Scene } from '../../../data/scenes';

interface Props {
  scene: Scene;
  moving: boolean;
  onFailedChange(failed: boolean): void;
}

function asSilentLoop(player: VideoPlayer) {
  player.loop = true;
  player.muted = true;
  // Otherwise it would stop the user's music, even with our sounds off.
  player.audioMixingMode = 'mixWithOthers';
}

/** Clear until its first frame, which is the poster beneath it. */
export function MovingPicture({ scene, moving, onFailedChange }: Props) {
  const { services, activity } = useStores();
  const player = useVideoPlayer(scene.videoAsset, asSilentLoop);
  const [loaded, setLoaded] = useState(false);

  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status === 'readyToPlay') setLoaded(true);
    if (status === 'error') activity.logCrash(error);
    onFailedChange(status === 'error');
  });

  useEffect(() => {
    // A phone's player may have settled before the listener was added.
    if (player.status === 'error') return onFailedChange(true);
    if (!loaded && player.status !== 'readyToPlay') return;
    if (!moving) return player.pause();
    player.play();
    // Phones pause a video in the background, and leave it so.
    return services.lifecycle.onReturn(() => player.play());
  }, [player, loaded, moving, services, onFailedChange]);

  return (
    <VideoView
      player={player}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android can neither fade nor blur its default surface.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
