import { useEffect, useEffectEvent } from 'react';
import { Chip } from '../../../components/ui/Chip';
import { useStores } from '../../../contexts/stores';
import { useAction } from '../../../hooks/useAction';
import { useChangeProfile, useProfile } from '../../../hooks/useProfile';
import { useSelect } from '../../../hooks/useSelect';
import { ONLY } from '../../../stores/storage/database';
import { playTone, prepareTones, tapOut, type Cue } from './signals';

/** Marks each new cue with its tone and its haptic, and shows the switches for the two. */
export function Cues({ cue }: { cue: Cue | null }) {
  const { practice, activity } = useStores();
  const { soundsOn, hapticsOn } = useProfile();
  const changeProfile = useChangeProfile();
  const muted = useSelect(practice.tones, (view) => view.get(ONLY)?.muted);
  const tonesOn = soundsOn && !muted;

  const toggleTones = useAction(() => {
    if (!soundsOn) changeProfile({ soundsOn: true });
    return practice.tones.put({ muted: tonesOn });
  });

  useEffect(() => {
    if (tonesOn) prepareTones().catch(activity.report);
  }, [tonesOn, activity]);

  const signal = useEffectEvent((reached: Cue) => {
    if (tonesOn) playTone(reached).catch(activity.logCrash);
    if (hapticsOn) tapOut(reached).catch(activity.logCrash);
  });
  useEffect(() => {
    if (cue) signal(cue);
  }, [cue]);

  return (
    <>
      <Chip
        label="Tones"
        icon={tonesOn ? 'volume-medium-outline' : 'volume-mute-outline'}
        selected={tonesOn}
        onPress={toggleTones.run}
      />
      <Chip
        label="Haptics"
        icon={hapticsOn ? 'pulse-outline' : 'remove-outline'}
        selected={hapticsOn}
        onPress={() => changeProfile({ hapticsOn: !hapticsOn })}
      />
    </>
  );
}
