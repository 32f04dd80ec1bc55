import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../contexts/stores';
import type { Scene } from '../../data/scenes';
import { usePlan } from '../../hooks/usePlan';
import { useChangeProfile, useProfile } from '../../hooks/useProfile';
import { useScenes } from '../../hooks/useScenes';
import { useSelect } from '../../hooks/useSelect';
import { openSoundLoop } from '../../services/soundLoop';
import { radius, space } from '../../theme/tokens';
import { CheckMark } from '../ui/CheckMark';
import { Chip } from '../ui/Chip';
import { IconTile } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ScenePoster } from './ScenePoster';

const BEHIND_THE_TONES = 0.7;
const PICTURE_SIZE = 48;

// A paused player is released, since the system would resume it on return to the app.
function useSound(source: Scene['audioAsset'] | undefined) {
  const { activity, notices } = useStores();
  useEffect(() => {
    if (source === undefined) return;
    const sound = openSoundLoop(source, {
      onFailure(error) {
        activity.logCrash(error);
        notices.show("The scene's sound couldn't be played.", 'problem');
      },
    });
    sound.setVolume(BEHIND_THE_TONES);
    sound.play();
    return sound.release;
  }, [source, activity, notices]);
}

/** Picks an unlocked scene's sound, and plays it behind a breathing session. */
export function SceneSound({ playing }: { playing: boolean }) {
  const { sceneChoices } = useStores().content;
  const { behindBreath } = useSelect(sceneChoices);
  const { soundsOn } = useProfile();
  const changeProfile = useChangeProfile();
  const plan = usePlan();
  const [picking, setPicking] = useState(false);
  const scenes = useScenes().filter((scene) => !plan.isLocked(scene));
  const chosen = scenes.find(({ id }) => soundsOn && id === behindBreath);
  useSound(playing ? chosen?.audioAsset : undefined);

  function choose(scene: Scene | undefined) {
    setPicking(false);
    if (scene && !soundsOn) changeProfile({ soundsOn: true });
    void sceneChoices.change({ behindBreath: scene?.id ?? null });
  }

  return (
    <>
      <Chip
        label="Scene"
        icon="water-outline"
        selected={!!chosen}
        role="button"
        aria-checked={undefined}
        aria-label={`Scene sound: ${chosen?.title ?? 'none'}`}
        onPress={() => setPicking(true)}
      />
      <Sheet visible={picking} title="Scene sound" onClose={() => setPicking(false)}>
        <View role="radiogroup" aria-label="Scene sound">
          {[undefined, ...scenes].map((scene) => (
            <Touchable
              key={scene?.id ?? ''}
              role="radio"
              aria-checked={scene === chosen}
              onPress={() => choose(scene)}
              style={styles.choice}
            >
              {scene ? (
                <ScenePoster scene={scene} style={styles.picture} />
              ) : (
                <IconTile name="volume-mute-outline" tone="muted" size={PICTURE_SIZE} />
              )}
              <Text style={styles.name}>{scene?.title ?? 'None'}</Text>
              <CheckMark checked={scene === chosen} />
            </Touchable>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.sm },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radius.field },
  name: { flex: 1 },
});
