import { useState } from 'react';
import { Paged } from '../../components/domain/Paged';
import { TaskRow } from '../../components/domain/TaskRow';
import { EmptyState, Loading } from '../../components/ui/EmptyState';
import { RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { useSelect } from '../../hooks/useSelect';
import { useAllTasksLoaded, useToggleTask } from '../../hooks/useTasks';
import { lastDoneFirst } from '../../rules/planOrder';

function DoneTasks() {
  const view = useSelect(useStores().records.tasks);
  const toggle = useToggleTask();
  // Ordered once, so that a task stays in its place when it is unticked.
  const [listed] = useState(() => lastDoneFirst(view.all().filter((task) => task.done)));

  if (listed.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing here yet"
        message="Tasks that you tick off are kept here."
      />
    );
  }
  return (
    <Paged items={listed} first={12}>
      {(shown) => (
        <RowGroup>
          {shown
            .flatMap(({ id }) => view.get(id) ?? [])
            .map((task) => (
              <TaskRow key={task.id} task={task} onToggle={toggle} namesGoal />
            ))}
        </RowGroup>
      )}
    </Paged>
  );
}

export default function DoneTasksScreen() {
  return (
    <Screen title="Done tasks" subtitle="Untick one to bring it back.">
      {useAllTasksLoaded() ? <DoneTasks /> : <Loading />}
    </Screen>
  );
}
