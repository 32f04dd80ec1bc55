import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { BreathPattern } from '../../../contract/content/pattern';
import { GoneScreen, LockedScreen } from '../../components/domain/DeadEnds';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Field } from '../../components/ui/Field';
import { FormScreen } from '../../components/ui/FormScreen';
import { Segmented } from '../../components/ui/Segmented';
import { TextField } from '../../components/ui/TextField';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useClosingForm } from '../../hooks/useClosingForm';
import { useParams } from '../../hooks/useParams';
import { usePlan } from '../../hooks/usePlan';
import { patternFormSchema, patternFormValues } from '../../rules/patternForm';
import { RhythmFields } from './RhythmFields';
import { usePatterns } from './usePatterns';
import { GOALS } from './wording';

function PatternForm({ pattern }: { pattern?: BreathPattern }) {
  const navigation = useNavigation();
  const { practice, records, notices, services } = useStores();
  const [id] = useState(() => pattern?.id ?? services.newId());
  const [deleting, setDeleting] = useState(false);

  const form = useClosingForm(patternFormSchema, patternFormValues(pattern), async (fields) => {
    if ((await practice.savePattern({ ...fields, id })) === 'saved') notices.show('Pattern saved');
  });

  const remove = useAction(() => {
    setDeleting(false);
    form.close();
    // The pattern's own session lies beneath the form.
    navigation.dispatch(StackActions.popTo('Breathe'));
    return records.patterns.remove([id]);
  });

  return (
    <FormScreen
      form={form}
      title={pattern ? 'Edit pattern' : 'New pattern'}
      actions={
        pattern && (
          <Button
            label="Delete pattern"
            icon="trash-outline"
            iconOnly
            danger
            onPress={() => setDeleting(true)}
          />
        )
      }
    >
      <TextField label="Name" placeholder="Before a meeting" {...form.field('name')} />
      <Field label="Goal">
        <Segmented label="Goal" options={GOALS} {...form.field('goal')} />
      </Field>
      <RhythmFields values={form.values} field={form.field} />
      <ConfirmDialog
        visible={deleting}
        title="Delete this pattern?"
        message="The sessions you finished with it stay in Mementos."
        confirmLabel="Delete"
        danger
        onConfirm={remove.run}
        onCancel={() => setDeleting(false)}
      />
    </FormScreen>
  );
}

export function PatternFormScreen() {
  const id = useParams<'PatternForm'>()?.id;
  const pattern = usePatterns().own.find((each) => each.id === id);
  const plan = usePlan();
  if (id && !pattern) return <GoneScreen what="pattern" />;
  if (!pattern && !plan.allows({ to: 'makePattern' }))
    return <LockedScreen title="Your own patterns" />;
  return <PatternForm key={id} pattern={pattern} />;
}
