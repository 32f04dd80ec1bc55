import { useState } from 'react';
import { GoneScreen, LockedScreen } from '../../components/domain/DeadEnds';
import { useStores } from '../../contexts/stores';
import { EXERCISES } from '../../data/exercises';
import { useContent } from '../../hooks/useContent';
import { useParams } from '../../hooks/useParams';
import { usePlan } from '../../hooks/usePlan';
import { guideFor, newSitting } from '../../rules/sitting';
import { Finished } from './Finished';
import { Steps } from './Steps';

function Exercise({ id }: { id: string }) {
  const { exercises, services } = useStores();
  const exercise = useContent('exercises', EXERCISES).find((each) => each.id === id);
  const plan = usePlan();
  const [entryId, setEntryId] = useState<string>();

  if (entryId) return <Finished entryId={entryId} prompts={exercise?.steps ?? []} />;
  // Answers are the user's own, so a sitting can be finished even after the plan has lapsed.
  const begun = exercises.toResume(id);
  if (begun) return <Steps open={() => begun} onFinished={setEntryId} />;
  if (!exercise) return <GoneScreen what="exercise" />;
  if (plan.isLocked(exercise)) return <LockedScreen title={exercise.title} />;
  return (
    <Steps open={() => newSitting(guideFor(exercise), services.newId)} onFinished={setEntryId} />
  );
}

export function ExerciseScreen() {
  const { id } = useParams<'Exercise'>();
  return <Exercise key={id} id={id} />;
}
