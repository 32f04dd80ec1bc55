import { useNavigation } from '@react-navigation/native';
import { PracticeCard } from '../../components/domain/PracticeCard';
import { IconTile } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useStores } from '../../contexts/stores';
import { EXERCISES } from '../../data/exercises';
import { ROUTINES } from '../../data/routines';
import { useContent } from '../../hooks/useContent';
import { usePlan } from '../../hooks/usePlan';
import { useRoutineEntry } from '../../hooks/useRoutineEntry';
import { useSelect } from '../../hooks/useSelect';
import { isRoutineId, ROUTINE_IDS, sittingToResume, type RoutineId } from '../../rules/routines';
import { exerciseIcon } from './exerciseIcon';

const IN_PROGRESS = 'In progress';

function RoutineChoice({ id, begun }: { id: RoutineId; begun: boolean }) {
  const { navigate } = useNavigation();
  const { title, summary, icon } = ROUTINES[id];
  const entry = useRoutineEntry(id);
  return (
    <PracticeCard
      title={title}
      detail={summary}
      picture={<IconTile name={icon} tone="amber" />}
      status={begun ? IN_PROGRESS : entry && 'Done today'}
      onPress={() => navigate('Routine', { id })}
    />
  );
}

export function ExercisesScreen() {
  const { navigate } = useNavigation();
  const { exercises, calendar } = useStores();
  const offered = useContent('exercises', EXERCISES);
  const sittings = useSelect(exercises.sittings, (view) => view.all());
  const now = useSelect(calendar);
  const plan = usePlan();
  const isBegun = (id: string) => sittingToResume(sittings, id, now) !== undefined;
  // Begun from a content pack that this device doesn't have.
  const unlisted = sittings.filter(
    ({ exerciseId }) =>
      !isRoutineId(exerciseId) &&
      isBegun(exerciseId) &&
      !offered.some(({ id }) => id === exerciseId),
  );

  return (
    <Screen title="Exercises" subtitle="Think one thing through, a step at a time.">
      <Section title="When you need one">
        {offered.map((exercise) => {
          const { id, title, summary } = exercise;
          const locked = plan.isLocked(exercise) && !isBegun(id);
          return (
            <PracticeCard
              key={id}
              title={title}
              detail={summary}
              picture={<IconTile name={exerciseIcon(id)} />}
              status={isBegun(id) ? IN_PROGRESS : undefined}
              locked={locked}
              onPress={() => (locked ? navigate('Paywall') : navigate('Exercise', { id }))}
            />
          );
        })}
        {unlisted.map(({ id, exerciseId, title }) => (
          <PracticeCard
            key={id}
            title={title}
            detail="Pick up where you left off"
            picture={<IconTile name={exerciseIcon(exerciseId)} />}
            status={IN_PROGRESS}
            onPress={() => navigate('Exercise', { id: exerciseId })}
          />
        ))}
      </Section>
      <Section title="Every day">
        {ROUTINE_IDS.map((id) => (
          <RoutineChoice key={id} id={id} begun={isBegun(id)} />
        ))}
      </Section>
    </Screen>
  );
}
