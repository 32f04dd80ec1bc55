import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState, Loading } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { useStores } from '../../../contexts/stores';
import { isKept, newEntry, type Entry } from '../../../rules/records/entry';
import { Editor } from './Editor';

interface Props {
  /** The route's parameters. */
  link: { id?: string } | undefined;
  /** Given, a new entry begins with these fields when the link names no stored one. */
  beginning?: Partial<Entry>;
  deadEnd: ReactNode;
}

type Opening = 'finding' | 'unreadable' | 'absent' | { entry: Entry; toWrite: boolean };

/** Finds the entry that a link names, and holds the editor on it until a link names another. */
export function EntryOpener({ link, beginning, deadEnd }: Props) {
  const { records, services, activity } = useStores();
  const id = link?.id;
  const firstStep = id ? 'finding' : 'absent';
  const [opening, setOpening] = useState<Opening>(firstStep);
  const [followed, setFollowed] = useState(link);

  if (link !== followed) {
    setFollowed(link);
    if (typeof opening === 'string' || opening.entry.id !== id) setOpening(firstStep);
  } else if (opening === 'absent' && beginning) {
    setOpening({ entry: newEntry({ ...beginning, id: services.newId() }), toWrite: true });
  }

  useEffect(() => {
    if (opening !== 'finding' || !id) return;
    let wanted = true;
    records.entries.find(id).then(
      (entry) =>
        wanted && setOpening(entry && isKept(entry) ? { entry, toWrite: false } : 'absent'),
      (error: unknown) => {
        activity.logCrash(error);
        if (wanted) setOpening('unreadable');
      },
    );
    return () => {
      wanted = false;
    };
  }, [opening, id, records, activity]);

  if (opening === 'absent') return deadEnd;
  if (typeof opening === 'object') {
    return (
      <Editor
        key={opening.entry.id}
        opened={opening.entry}
        autoFocus={opening.toWrite}
        onContinue={(entry) => setOpening({ entry, toWrite: true })}
      />
    );
  }
  // With all history loaded the entry arrives at once, and a waiting screen would only flash.
  if (opening === 'finding' && records.entries.getState().complete) return null;
  return (
    <Screen closes>
      {opening === 'finding' ? (
        <Loading label="Opening the entry" />
      ) : (
        <EmptyState
          level={1}
          icon="alert-circle-outline"
          tone="danger"
          title="This entry could not be read"
          message="Nothing has been changed."
          action={{ label: 'Try again', onPress: () => setOpening('finding') }}
        />
      )}
    </Screen>
  );
}
