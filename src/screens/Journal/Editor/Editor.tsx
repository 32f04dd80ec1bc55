import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Layout';
import { Screen } from '../../../components/ui/Screen';
import { useStores } from '../../../contexts/stores';
import type { Entry } from '../../../rules/records/entry';
import { createEntryDraft } from '../../../stores/entryDraft';
import { DeleteEntry } from './DeleteEntry';
import { EntryDate } from './EntryDate';
import { EntryDetails } from './EntryDetails';
import { EntryText } from './EntryText';
import { guardUnload } from './guardUnload';
import { LengthNote } from './LengthNote';
import { SaveStatus } from './SaveStatus';
import { useKeyboardUp } from './useKeyboardUp';

interface Props {
  opened: Entry;
  autoFocus: boolean;
  onContinue(sequel: Entry): void;
}

export function Editor({ opened, autoFocus, onContinue }: Props) {
  const stores = useStores();
  const navigation = useNavigation();
  const keyboardUp = useKeyboardUp();
  const [draft] = useState(() => createEntryDraft(stores, opened));
  // With the id in the address, a reload comes back to this text.
  const linkTo = useCallback(
    ({ id }: Entry) => navigation.dispatch(CommonActions.setParams({ id })),
    [navigation],
  );

  useEffect(() => draft.watch(), [draft]);
  useEffect(() => guardUnload(draft), [draft]);
  useEffect(() => navigation.addListener('blur', draft.flush), [navigation, draft]);
  useEffect(() => {
    if (draft.wasStored) return;
    const stop = draft.subscribe(() => {
      stop();
      linkTo(opened);
    });
    return stop;
  }, [draft, opened, linkTo]);

  function continueInSequel() {
    const sequel = draft.sequel();
    onContinue(sequel);
    linkTo(sequel);
  }

  return (
    <Screen
      closes
      actions={
        <>
          <SaveStatus draft={draft} />
          {keyboardUp ? (
            <Button label="Done" size="small" onPress={Keyboard.dismiss} />
          ) : (
            <DeleteEntry draft={draft} />
          )}
        </>
      }
    >
      <Column style={{ flexGrow: 1 }}>
        <EntryDate draft={draft} hidden={keyboardUp} />
        <EntryText draft={draft} autoFocus={autoFocus} compact={keyboardUp} />
      </Column>
      <LengthNote draft={draft} onContinue={continueInSequel} />
      <EntryDetails draft={draft} hidden={keyboardUp} />
    </Screen>
  );
}
