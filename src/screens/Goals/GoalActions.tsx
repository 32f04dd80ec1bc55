import { useState } from 'react';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import type { Goal } from '../../rules/records/goal';
import type { FateOfTasks } from '../../stores/goals';
import { DeleteGoalSheet } from './DeleteGoalSheet';
import { STATUS_LOOKS } from './statusLooks';

const ENDINGS = [
  {
    status: 'achieved',
    confirmation: 'Achieved, and added to Mementos',
    row: { title: 'Mark as achieved', detail: 'It joins your Mementos' },
  },
  {
    status: 'dropped',
    confirmation: 'Goal dropped',
    row: { title: 'Drop goal', detail: 'You can reopen it at any time' },
  },
] as const;

const REOPENING = {
  status: 'active',
  confirmation: 'Goal reopened',
  row: { title: 'Reopen goal', detail: 'Take it up again' },
} as const;

export function GoalActions({ goal, onDelete }: { goal: Goal; onDelete(fate: FateOfTasks): void }) {
  const { goals, notices } = useStores();
  const [asking, setAsking] = useState(false);
  const change = useAction(async (status: Goal['status'], confirmation: string) => {
    if ((await goals.setStatus(goal.id, status)) === 'saved') notices.show(confirmation);
  });

  return (
    <Section title="This goal">
      <RowGroup>
        {(goal.status === 'active' ? ENDINGS : [REOPENING]).map(({ status, confirmation, row }) => (
          <ListRow
            key={status}
            {...row}
            {...STATUS_LOOKS[status]}
            trailing={false}
            onPress={() => change.run(status, confirmation)}
          />
        ))}
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete goal"
          trailing={false}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      {asking && (
        <DeleteGoalSheet goalId={goal.id} onDelete={onDelete} onCancel={() => setAsking(false)} />
      )}
    </Section>
  );
}
