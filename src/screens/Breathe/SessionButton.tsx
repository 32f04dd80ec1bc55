import { Button } from '../../components/ui/Button';
import type { BreathSession } from './useBreathSession';

export function SessionButton({ session: { status, play, pause } }: { session: BreathSession }) {
  return status === 'ready' || status === 'paused' ? (
    <Button
      label={status === 'ready' ? 'Start' : 'Resume'}
      icon="play"
      size="large"
      onPress={play}
    />
  ) : (
    <Button label="Pause" icon="pause" kind="outlined" size="large" onPress={pause} />
  );
}
