import { useState } from 'react';
import { GoneScreen, LockedScreen } from '../../components/domain/DeadEnds';
import { habitIcon } from '../../components/domain/habitIcon';
import { ReminderField } from '../../components/domain/ReminderField';
import { TitleField } from '../../components/domain/TitleField';
import { FormScreen } from '../../components/ui/FormScreen';
import { useStores } from '../../contexts/stores';
import { useClosingForm } from '../../hooks/useClosingForm';
import { useHabits } from '../../hooks/useHabits';
import { useParams } from '../../hooks/useParams';
import { usePlan } from '../../hooks/usePlan';
import { FREE_HABITS } from '../../rules/limits';
import { habitFormSchema } from '../../rules/planForms';
import { newHabit, type Habit } from '../../rules/records/habit';
import { IconField } from './IconField';
import { WeekdaysField } from './WeekdaysField';

function HabitForm({ stored }: { stored?: Habit }) {
  const { habits, services } = useStores();
  const [habit] = useState(() => stored ?? newHabit({ id: services.newId(), name: '' }));
  const { id, name, days, reminderTime } = habit;
  const form = useClosingForm(
    habitFormSchema,
    { name, days, reminderTime, icon: habitIcon(habit) },
    (fields) => habits.save(id, fields),
  );

  return (
    <FormScreen title={stored ? 'Edit habit' : 'New habit'} form={form}>
      <TitleField
        label="Name"
        placeholder="Walk before breakfast"
        onSubmit={form.submit}
        {...form.field('name')}
      />
      <WeekdaysField
        hint={stored && 'A change applies from today, not to past days.'}
        {...form.field('days')}
      />
      <ReminderField label="Reminder" {...form.field('reminderTime')} />
      <IconField {...form.field('icon')} />
    </FormScreen>
  );
}

export default function HabitFormScreen() {
  const id = useParams<'EditHabit' | 'NewHabit'>()?.id;
  const habits = useHabits();
  const hasRoom = usePlan().allows({ to: 'addHabit', habits });
  // An open form stays open, even when its own habit takes the last place or the plan lapses.
  const [admitted, setAdmitted] = useState(hasRoom);
  if (hasRoom && !admitted) setAdmitted(true);

  if (id !== undefined) {
    const stored = habits.find((habit) => habit.id === id);
    return stored ? <HabitForm key={id} stored={stored} /> : <GoneScreen what="habit" />;
  }
  if (admitted) return <HabitForm />;
  return (
    <LockedScreen
      title="Room for more habits"
      message={`The free plan keeps ${FREE_HABITS} habits at a time. Archive one, or keep as many as you like with Hodie Plus.`}
    />
  );
}
