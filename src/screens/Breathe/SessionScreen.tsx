import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { BreathPattern } from '../../../contract/content/pattern';
import { GoneScreen, LockedScreen } from '../../components/domain/DeadEnds';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useParams } from '../../hooks/useParams';
import { usePlan } from '../../hooks/usePlan';
import { useReturnToToday } from '../../hooks/useReturnToToday';
import { sessionSeconds } from '../../rules/breathing';
import { formatDuration } from '../../rules/format';
import { LazyPlayer } from './LazyPlayer';
import { SessionButton } from './SessionButton';
import { useBreathSession } from './useBreathSession';
import { usePatterns } from './usePatterns';
import { describePattern } from './wording';

function Session({ pattern, editable }: { pattern: BreathPattern; editable: boolean }) {
  const { navigate } = useNavigation();
  const { practice, notices, services } = useStores();
  const returnToToday = useReturnToToday();
  const [id] = useState(services.newId);
  const session = useBreathSession(pattern, useAction(finish).run);
  const started = session.status !== 'ready';
  const guard = useLeaveGuard(started);

  async function finish(): Promise<void> {
    guard.release();
    returnToToday();
    const seconds = sessionSeconds(pattern);
    const outcome = await practice.log({
      id,
      kind: 'breath',
      refId: pattern.id,
      title: pattern.name,
      seconds,
    });
    if (outcome === 'saved')
      notices.show(`${formatDuration(seconds)} of breathing saved to Mementos`);
  }

  const { pause } = session;
  const asking = guard.dialog.visible;
  useEffect(() => {
    if (asking) pause();
  }, [asking, pause]);

  return (
    <Screen
      closes
      actions={
        editable &&
        !started && (
          <Button
            label="Edit pattern"
            icon="pencil-outline"
            iconOnly
            onPress={() => navigate('PatternForm', { id: pattern.id })}
          />
        )
      }
      footer={<SessionButton session={session} />}
    >
      <Column gap="xs">
        <Text variant="serifHeading" level={1} centered>
          {pattern.name}
        </Text>
        <Text variant="small" color="muted" centered>
          {describePattern(pattern)}
        </Text>
      </Column>
      <LazyPlayer session={session} />
      <ConfirmDialog
        {...guard.dialog}
        title="End this session?"
        message="Only finished sessions are kept in Mementos."
        confirmLabel="End session"
        cancelLabel="Stay"
      />
    </Screen>
  );
}

export function SessionScreen() {
  const { id } = useParams<'BreathSession'>();
  const { offered, own } = usePatterns();
  const plan = usePlan();
  const ownPattern = own.find((each) => each.id === id);
  const pattern = ownPattern ?? offered.find((each) => each.id === id);
  if (!pattern) return <GoneScreen what="pattern" />;
  if (plan.isLocked(pattern)) return <LockedScreen title={pattern.name} />;
  return <Session key={id} pattern={pattern} editable={!!ownPattern} />;
}
