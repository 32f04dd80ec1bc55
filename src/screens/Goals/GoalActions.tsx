import { useState } from 'react';
import { Banner } from '../../components/ui/Banner';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import type { Goal } from '../../rules/records/goal';
import type { FateOfTasks } from '../../stores/goals';
import { DeleteGoalSheet } from './DeleteGoalSheet';
import { ENDINGS, type Ending } from './endings';

export function EndedBanner({ id, status }: { id: string; status: Ending }) {
  const { goals } = useStores();
  const reopen = useAction(() => goals.setStatus(id, 'active'));
  const { look, afterwards } = ENDINGS[status];
  return (
    <Banner {...look} message={afterwards} action={{ label: 'Reopen goal', onPress: reopen.run }} />
  );
}

function EndingRow({ id, status }: { id: string; status: Ending }) {
  const { goals, notices } = useStores();
  const { look, offer, confirmation } = ENDINGS[status];
  const end = useAction(async () => {
    if ((await goals.setStatus(id, status)) === 'saved') notices.show(confirmation);
  });
  return <ListRow {...look} {...offer} trailing={false} onPress={end.run} />;
}

export function GoalActions({ goal, onDelete }: { goal: Goal; onDelete(fate: FateOfTasks): void }) {
  const [asking, setAsking] = useState(false);
  return (
    <Section title="This goal">
      <RowGroup>
        {goal.status === 'active' && (
          <>
            <EndingRow id={goal.id} status="achieved" />
            <EndingRow id={goal.id} status="dropped" />
          </>
        )}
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
