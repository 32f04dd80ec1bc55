import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import type { Scene } from '../../../data/scenes';
import { useAction } from '../../../hooks/useAction';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSelect } from '../../../hooks/useSelect';
import { savedNote, type Playback, type PlaybackState } from '../../../stores/playback';
import { space } from '../../../theme/tokens';
import { INK } from '../shade';
import { TimerControl } from './TimerControl';
import { VolumeControl } from './VolumeControl';

interface Props {
  scene: Scene;
  playback: Playback;
  onUse(): void;
}

function describe({ status, minutesLeft, fading, savedSeconds }: PlaybackState) {
  if (status === 'ended') return savedSeconds ? savedNote(savedSeconds) : 'The timer has ended';
  if (fading && status === 'playing') return 'Fading out';
  return minutesLeft === Infinity ? undefined : `${minutesLeft} min left`;
}

export function Controls({ scene, playback, onUse }: Props) {
  const state = useSelect(playback);
  const playing = state.status === 'playing';
  const ended = state.status === 'ended';
  const toggle = useAction(playing ? playback.pause : playback.play);
  const note = describe(state) ?? scene.description;
  useAnnouncement(ended ? note : undefined);

  return (
    <>
      <Row gap="md" style={styles.heading}>
        <Column fill>
          <Text variant="serifHeading" level={1}>
            {scene.title}
          </Text>
          {!!note && (
            <Text variant="small" role={ended ? 'status' : undefined}>
              {note}
            </Text>
          )}
        </Column>
        <Button
          label={playing ? 'Pause' : ended ? 'Play again' : 'Play'}
          icon={playing ? 'pause' : ended ? 'refresh' : 'play'}
          iconOnly
          kind="filled"
          size="large"
          onPress={toggle.run}
          style={styles.toggle}
        />
      </Row>
      <TimerControl
        onChoose={(minutes) => {
          onUse();
          void playback.setTimer(minutes);
        }}
      />
      <VolumeControl onUse={onUse} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: space.md },
  toggle: { backgroundColor: INK },
});
