import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { useGoBack } from '../../../hooks/useGoBack';
import { useSelect } from '../../../hooks/useSelect';
import { isBlank } from '../../../rules/journal/writing';
import { DAYS_OF_USE_KEPT } from '../../../stores/journal';
import type { DraftProps } from './useEntryField';

export function DeleteEntry({ draft }: DraftProps) {
  const goBack = useGoBack();
  const [asking, setAsking] = useState(false);
  const nothingToDelete = useSelect(draft, ({ entry }) => isBlank(entry) && !draft.wasStored);
  if (nothingToDelete) return null;
  return (
    <>
      <Button label="Delete entry" icon="trash-outline" iconOnly onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title="Delete this entry?"
        message={`You can restore it from Recently deleted for the next ${DAYS_OF_USE_KEPT} days that you use Hodie.`}
        confirmLabel="Delete"
        danger
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          draft.delete();
          goBack();
        }}
      />
    </>
  );
}
