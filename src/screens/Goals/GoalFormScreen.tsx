import { useState } from 'react';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { TitleField } from '../../components/domain/TitleField';
import { DateField } from '../../components/ui/DateField';
import { FormScreen } from '../../components/ui/FormScreen';
import { TextField } from '../../components/ui/TextField';
import { useStores } from '../../contexts/stores';
import { useClosingForm } from '../../hooks/useClosingForm';
import { useParams } from '../../hooks/useParams';
import { useSelect } from '../../hooks/useSelect';
import { goalFormSchema } from '../../rules/planForms';
import type { Goal } from '../../rules/records/goal';

function GoalForm({ goal }: { goal?: Goal }) {
  const { goals, services } = useStores();
  const [id] = useState(() => goal?.id ?? services.newId());
  const form = useClosingForm(
    goalFormSchema,
    { title: goal?.title ?? '', why: goal?.why ?? '', targetDate: goal?.targetDate ?? '' },
    (fields) => goals.save(id, fields),
  );

  return (
    <FormScreen title={goal ? 'Edit goal' : 'New goal'} form={form}>
      <TitleField placeholder="Learn to swim" onSubmit={form.submit} {...form.field('title')} />
      <TextField
        label="Why it matters"
        hint="Optional. You will see it each time you open the goal."
        multiline
        {...form.field('why')}
      />
      <DateField
        label="Target date"
        hint="Optional"
        optional
        onSubmit={form.submit}
        {...form.field('targetDate')}
      />
    </FormScreen>
  );
}

export default function GoalFormScreen() {
  const id = useParams<'EditGoal' | 'NewGoal'>()?.id;
  const goal = useSelect(useStores().records.goals, (view) => (id ? view.get(id) : undefined));
  return id && !goal ? <GoneScreen what="goal" /> : <GoalForm key={id} goal={goal} />;
}
