import { BirthDateField, LifespanField } from '../../components/domain/LifeFields';
import { Button } from '../../components/ui/Button';
import { DiscardDialog } from '../../components/ui/ConfirmDialog';
import { Screen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { useClosingForm } from '../../hooks/useClosingForm';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { lifeFormSchema } from '../../rules/lifeForm';
import { ONLY } from '../../stores/storage/database';

export default function EditClockScreen() {
  const { records } = useStores();
  const { birthDate, lifespanYears } = useProfile();
  const form = useClosingForm(
    lifeFormSchema(useToday()),
    { birthDate: String(birthDate), lifespanYears: String(lifespanYears) },
    (life) => records.profile.update(ONLY, life),
  );

  return (
    <Screen
      closes
      title="Edit your clock"
      subtitle="Your entries and practice stay as they are."
      footer={<Button label="Save" size="large" busy={form.busy} onPress={form.submit} />}
    >
      <BirthDateField {...form.field('birthDate')} onSubmit={form.submit} />
      <LifespanField {...form.field('lifespanYears')} onSubmit={form.submit} />
      <DiscardDialog {...form.dialog} />
    </Screen>
  );
}
