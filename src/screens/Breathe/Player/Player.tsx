import { StyleSheet } from 'react-native';
import { SceneSound } from '../../../components/domain/SceneSound';
import { StayAwake } from '../../../components/domain/StayAwake';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { sessionSeconds } from '../../../rules/breathing';
import type { BreathSession } from '../useBreathSession';
import { Circle } from './Circle';
import { Cues } from './Cues';

const LABELS = {
  ready: 'Settle in',
  paused: 'Paused',
  inhale: 'Inhale',
  hold1: 'Hold',
  exhale: 'Exhale',
  hold2: 'Hold',
  end: 'Finished',
};

export function Player({
  session: { rhythm, breath, status, activeMs },
}: {
  session: BreathSession;
}) {
  const running = status === 'running';
  const waiting = status === 'ready' || status === 'paused';
  const cue = breath?.phase ?? 'end';
  const label = LABELS[waiting ? status : cue];
  useAnnouncement(status === 'ready' ? undefined : label);

  return (
    <>
      {running && <StayAwake />}
      <Column gap="card" style={styles.stage}>
        <Circle breath={breath} moving={running} share={activeMs / 1000 / sessionSeconds(rhythm)}>
          {running && breath ? (
            <Text variant="figure">{Math.ceil(breath.phaseMsLeft / 1000)}</Text>
          ) : (
            <Icon
              name={status === 'paused' ? 'pause-outline' : 'leaf-outline'}
              size={36}
              color="accent"
            />
          )}
        </Circle>
        <Column gap="xs" style={styles.words}>
          <Text variant="title" centered role="status" testID="breath-phase">
            {label}
          </Text>
          <Text variant="small" color="muted" centered>
            {status === 'ready'
              ? 'Breathe gently. If you feel dizzy, stop and breathe as usual.'
              : `Cycle ${breath?.cycle ?? rhythm.cycles} of ${rhythm.cycles}`}
          </Text>
        </Column>
      </Column>
      <Row wrap style={styles.controls}>
        <Cues cue={waiting ? null : cue} />
        <SceneSound playing={running} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // Tall enough for either state, so that the circle stays put as the session starts.
  words: { alignItems: 'center', minHeight: 84, maxWidth: 240 },
  controls: { justifyContent: 'center' },
});
