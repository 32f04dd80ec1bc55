import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Column, Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { MORNING_BREATH } from '../../data/routines';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGoBack } from '../../hooks/useGoBack';
import { hasAnswers, isWritten, movedTo, type Sitting } from '../../rules/sitting';
import { SessionButton } from '../Breathe/SessionButton';
import { useBreathSession } from '../Breathe/useBreathSession';
import { StepBody } from './StepBody';
import { StepProgress } from './StepProgress';
import { useSitting } from './useSitting';
import { useStepScroll } from './useStepScroll';

interface Props {
  open(): Sitting;
  onFinished(entryId: string): void;
}

/** Leads through an exercise or a routine. Closing it keeps the answers for later. */
export function Steps({ open, onFinished }: Props) {
  const { exercises, notices, services } = useStores();
  const goBack = useGoBack();
  const { sitting, change, end } = useSitting(open);
  const [discarding, setDiscarding] = useState(false);
  const { at, steps } = sitting;
  const step = steps[at];
  if (!step) throw new Error('A sitting is past its last step');

  const breath = useBreathSession(MORNING_BREATH, () => moveBy(1));
  const breathing = step.kind === 'breath';

  function moveBy(count: number) {
    breath.reset();
    change((current) => movedTo(current, at + count, services.newId));
  }

  const finish = useAction(() =>
    end(async (ended) => {
      if ((await exercises.finish(ended)) === 'saved') notices.show('Saved to your journal');
      onFinished(ended.id);
    }),
  );

  const discard = useAction(() =>
    end(({ id }) => {
      setDiscarding(false);
      goBack();
      return exercises.sittings.remove([id]);
    }),
  );

  useAnnouncement(step.prompt);
  const scroll = useStepScroll(at, isWritten(step));

  const onward =
    at === steps.length - 1
      ? { label: 'Finish', busy: finish.busy, onPress: finish.run }
      : { label: step.kind === 'intro' ? 'Begin' : 'Next', onPress: () => moveBy(1) };

  return (
    <Screen
      closes
      scrollRef={scroll}
      actions={
        breathing ? (
          <Button label="Skip" kind="text" size="small" onPress={() => moveBy(1)} />
        ) : (
          (at > 0 || hasAnswers(sitting)) && (
            <Button
              label="Discard answers"
              icon="trash-outline"
              iconOnly
              kind="text"
              onPress={() => setDiscarding(true)}
            />
          )
        )
      }
      footer={
        <Row gap="md">
          {at > 0 && (
            <Button
              label="Previous step"
              icon="arrow-back"
              iconOnly
              size="large"
              onPress={() => moveBy(-1)}
            />
          )}
          <Column fill>
            {breathing ? <SessionButton session={breath} /> : <Button size="large" {...onward} />}
          </Column>
        </Row>
      }
    >
      {step.kind !== 'intro' && <StepProgress sitting={sitting} />}
      <StepBody key={at} {...{ sitting, step, change, breath }} />
      <ConfirmDialog
        visible={discarding}
        title="Discard these answers?"
        message="They won't go into your journal. To keep them for later, close this screen instead."
        confirmLabel="Discard"
        danger
        onConfirm={discard.run}
        onCancel={() => setDiscarding(false)}
      />
    </Screen>
  );
}
