import { useState } from 'react';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { useStores } from '../../contexts/stores';
import { ROUTINES } from '../../data/routines';
import { useParams } from '../../hooks/useParams';
import { useReturnToToday } from '../../hooks/useReturnToToday';
import { useRoutineEntry } from '../../hooks/useRoutineEntry';
import { useToday } from '../../hooks/useToday';
import { isRoutineId, type RoutineId } from '../../rules/routines';
import { newSitting, type Guide } from '../../rules/sitting';
import { Finished } from './Finished';
import { Steps } from './Steps';
import { useMorningWords } from './useMorningWords';
import { useOpenHabits } from './useOpenHabits';

function Routine({ id }: { id: RoutineId }) {
  const { exercises, services } = useStores();
  const returnToToday = useReturnToToday();
  const routine: Guide = ROUTINES[id];
  const today = useToday();
  const morningWords = useMorningWords(today);
  const openHabits = useOpenHabits(today);
  const [begun] = useState(() => exercises.toResume(id));
  const [doneBefore] = useState(useRoutineEntry(id));

  // A step with nothing to show is left out.
  function begin() {
    const steps = routine.steps
      .filter(({ kind }) => kind !== 'recall' || morningWords !== '')
      .filter(({ kind }) => kind !== 'habits' || openHabits?.length !== 0);
    return newSitting({ ...routine, steps }, services.newId);
  }

  if (doneBefore && !begun) return <Finished entryId={doneBefore.id} prompts={routine.steps} />;
  return <Steps open={() => begun ?? begin()} onFinished={returnToToday} />;
}

export function RoutineScreen() {
  const { id } = useParams<'Routine'>();
  return isRoutineId(id) ? <Routine key={id} id={id} /> : <GoneScreen what="routine" />;
}
