import { useState } from 'react';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { TitleField } from '../../components/domain/TitleField';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { FormScreen } from '../../components/ui/FormScreen';
import { WaitingScreen } from '../../components/ui/WaitingScreen';
import { useStores } from '../../contexts/stores';
import { useClosingForm } from '../../hooks/useClosingForm';
import { useParams } from '../../hooks/useParams';
import { useSelect } from '../../hooks/useSelect';
import { useAllTasksLoaded } from '../../hooks/useTasks';
import { taskFormSchema } from '../../rules/planForms';
import { nearestTargetFirst } from '../../rules/planOrder';
import type { Task } from '../../rules/records/goal';
import { DueDateField, GoalField } from './TaskFields';

function TaskForm({ task, goalId }: { task?: Task; goalId?: string | null }) {
  const { goals, records, services, activity } = useStores();
  const [id] = useState(() => task?.id ?? services.newId());
  const [asking, setAsking] = useState(false);
  const choices = useSelect(records.goals, (view) => view.all()).filter(
    (goal) => goal.status === 'active' || goal.id === goalId,
  );
  const form = useClosingForm(
    taskFormSchema,
    {
      title: task?.title ?? '',
      dueDate: task?.dueDate ?? '',
      goalId: choices.find((goal) => goal.id === goalId)?.id ?? null,
    },
    (fields) => goals.saveTask(id, fields),
  );

  function remove() {
    setAsking(false);
    form.close();
    records.tasks.remove([id]).catch(activity.report);
  }

  return (
    <FormScreen
      title={task ? 'Edit task' : 'New task'}
      form={form}
      actions={
        task && (
          <Button
            label="Delete task"
            icon="trash-outline"
            iconOnly
            danger
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      <TitleField
        placeholder="The next small step"
        onSubmit={form.submit}
        {...form.field('title')}
      />
      <DueDateField onSubmit={form.submit} {...form.field('dueDate')} />
      {choices.length > 0 && (
        <GoalField goals={nearestTargetFirst(choices)} {...form.field('goalId')} />
      )}
      <ConfirmDialog
        visible={asking}
        title="Delete this task?"
        message="This can't be undone."
        confirmLabel="Delete"
        danger
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </FormScreen>
  );
}

function StoredTask({ id }: { id: string }) {
  const loaded = useAllTasksLoaded();
  const task = useSelect(useStores().records.tasks, (view) => view.get(id));
  if (!loaded) return <WaitingScreen />;
  return task ? <TaskForm task={task} goalId={task.goalId} /> : <GoneScreen what="task" />;
}

export default function TaskFormScreen() {
  const params: { id?: string; goalId?: string } = useParams<'Task' | 'NewTask'>() ?? {};
  return params.id ? (
    <StoredTask key={params.id} id={params.id} />
  ) : (
    <TaskForm goalId={params.goalId} />
  );
}
