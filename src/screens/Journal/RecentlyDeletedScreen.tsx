import { useState } from 'react';
import { Paged } from '../../components/domain/Paged';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { EmptyState, Loading } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useSelect } from '../../hooks/useSelect';
import { deletedEntries } from '../../rules/journal/months';
import { DAYS_OF_USE_KEPT } from '../../stores/journal';
import { DeletedCard } from './DeletedCard';
import { countEntries } from './wording';

export function RecentlyDeletedScreen() {
  const { records, notices } = useStores();
  const months = useSelect(records.entries);
  const deleted = months.complete ? deletedEntries(months) : [];
  const [toErase, setToErase] = useState<string[]>([]);

  const erase = useAction(async () => {
    setToErase([]);
    if ((await records.entries.remove(toErase)) === 'saved') notices.show('Erased');
  });

  return (
    <Screen
      title="Recently deleted"
      subtitle={`Entries wait here for ${DAYS_OF_USE_KEPT} days. Only days when you use Hodie count.`}
      actions={
        deleted.length > 1 && (
          <Button
            label="Erase all"
            kind="text"
            size="small"
            danger
            onPress={() => setToErase(deleted.map(({ id }) => id))}
          />
        )
      }
    >
      {!months.complete && <Loading />}
      {months.complete && deleted.length === 0 && (
        <EmptyState
          icon="trash-outline"
          tone="muted"
          title="Nothing here"
          message="If you delete an entry and change your mind, this is where to find it."
        />
      )}
      <Paged items={deleted} first={20}>
        {(shown) =>
          shown.map((entry) => (
            <DeletedCard key={entry.id} entry={entry} onErase={() => setToErase([entry.id])} />
          ))
        }
      </Paged>
      <ConfirmDialog
        visible={toErase.length > 0}
        title={`Erase ${toErase.length > 1 ? countEntries(toErase.length) : 'this entry'}?`}
        message="This can't be undone."
        confirmLabel="Erase for good"
        danger
        onConfirm={erase.run}
        onCancel={() => setToErase([])}
      />
    </Screen>
  );
}
