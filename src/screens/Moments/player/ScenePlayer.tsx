import { BlurTargetView } from 'expo-blur';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScenePoster } from '../../../components/domain/ScenePoster';
import { StayAwake } from '../../../components/domain/StayAwake';
import { Banner } from '../../../components/ui/Banner';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { useTheme } from '../../../contexts/theme';
import type { Scene } from '../../../data/scenes';
import { useAction } from '../../../hooks/useAction';
import { useGoBack } from '../../../hooks/useGoBack';
import { useSelect } from '../../../hooks/useSelect';
import { radius, space, TOUCH } from '../../../theme/tokens';
import { shade } from '../shade';
import { Controls } from './Controls';
import { Fade } from './Fade';
import { Glass } from './Glass';
import { MovingPicture } from './MovingPicture';
import { Overlay } from './Overlay';
import { useControlsShown } from './useControlsShown';
import { usePlayback } from './usePlayback';

const DUSK_MS = 3000;

export function ScenePlayer({ scene }: { scene: Scene }) {
  const { reducedMotion } = useTheme();
  const goBack = useGoBack();
  const picture = useRef<View>(null);
  const playback = usePlayback(scene);
  const status = useSelect(playback, (state) => state.status);
  const [pictureFailed, setPictureFailed] = useState(false);
  const [pictureTries, setPictureTries] = useState(0);
  const playing = status === 'playing';
  const failed = [pictureFailed && 'picture', status === 'soundFailed' && 'sound'].filter(Boolean);
  const controls = useControlsShown(playing && failed.length === 0);

  const retry = useAction(() => {
    if (pictureFailed) setPictureTries(pictureTries + 1);
    setPictureFailed(false);
    playback.play();
  });

  return (
    <View role="main" style={styles.screen}>
      {playing && <StayAwake />}
      <BlurTargetView ref={picture} aria-hidden style={StyleSheet.absoluteFill}>
        <ScenePoster scene={scene} />
        {!reducedMotion && (
          <MovingPicture
            key={pictureTries}
            scene={scene}
            moving={playing}
            onFailedChange={setPictureFailed}
          />
        )}
        <Fade
          shown={status === 'ended'}
          ms={DUSK_MS}
          style={[StyleSheet.absoluteFill, styles.dusk]}
        />
      </BlurTargetView>
      <Overlay
        controls={controls}
        corner={
          <Glass blurTarget={picture}>
            <Touchable aria-label="Close" onPress={goBack} style={styles.close}>
              <Icon name="close" size={21} />
            </Touchable>
          </Glass>
        }
      >
        {failed.length > 0 && (
          <Banner
            tone="danger"
            message={`This scene's ${failed.join(' and ')} couldn't be played.`}
            action={{ label: 'Try again', onPress: retry.run }}
          />
        )}
        <Glass blurTarget={picture} style={styles.panel}>
          <Controls scene={scene} playback={playback} onUse={controls.show} />
        </Glass>
      </Overlay>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: shade(1) },
  dusk: { backgroundColor: shade(0.6) },
  close: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    outlineOffset: -2,
  },
  panel: { paddingHorizontal: space.card, paddingTop: space.lg, paddingBottom: space.sm },
});
