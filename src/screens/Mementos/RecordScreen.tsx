import { useState, type ReactNode } from 'react';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Loading } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useParams } from '../../hooks/useParams';
import { useSelect } from '../../hooks/useSelect';
import type { Stamped } from '../../stores/storage/chunks';
import type { Collection } from '../../stores/storage/collection';

interface Props<T extends Stamped> {
  collection: Collection<T>;
  /** A noun, such as "quote". */
  what: string;
  /** What removing it will do. */
  consequence: string;
  children(record: T): ReactNode;
}

/** The record that the route names, with a way to remove it. */
export function RecordScreen<T extends Stamped>(props: Props<T>) {
  const { collection, what, consequence, children } = props;
  const { id } = useParams<'SavedQuote' | 'PracticeLog'>();
  const { notices } = useStores();
  const view = useSelect(collection);
  const goBack = useGoBack();
  const [asking, setAsking] = useState(false);
  // Stays on show while the screen slides away.
  const [removed, setRemoved] = useState<T>();
  const record = view.get(id) ?? removed;

  const remove = useAction(async () => {
    setAsking(false);
    setRemoved(record);
    if ((await collection.remove([id])) === 'saved') notices.show('Removed from Mementos');
    goBack();
  });

  if (!record && view.complete) return <GoneScreen what={what} />;
  return (
    <Screen
      actions={
        record && (
          <Button
            label={`Remove ${what}`}
            icon="trash-outline"
            iconOnly
            danger
            busy={remove.busy}
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      {record ? children(record) : <Loading />}
      <ConfirmDialog
        visible={asking}
        title={`Remove this ${what}?`}
        message={consequence}
        confirmLabel="Remove"
        danger
        onConfirm={remove.run}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}
