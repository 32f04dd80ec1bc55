import { BirthDateField, LifespanField } from '../../components/domain/LifeFields';
import { Button } from '../../components/ui/Button';
import { DiscardDialog } from '../../components/ui/ConfirmDialog';
import { Screen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import type { Life } from '../../rules/clock';
import { lifeFormSchema } from '../../rules/lifeForm';
import { ONLY } from '../../stores/storage/database';

export default function EditClockScreen() {
  const { records } = useStores();
  const { birthDate, lifespanYears } = useProfile();
  const goBack = useGoBack();
  const form = useForm(
    lifeFormSchema(useToday()),
    { birthDate: String(birthDate), lifespanYears: String(lifespanYears) },
    save,
  );
  const guard = useLeaveGuard(form.changed);

  async function save(life: Life) {
    await records.profile.update(ONLY, life);
    guard.release();
    goBack();
  }

  return (
    <Screen
      closes
      title="Edit your clock"
      subtitle="Your entries and practice stay as they are."
      footer={<Button label="Save" size="large" busy={form.busy} onPress={form.submit} />}
    >
      <BirthDateField {...form.field('birthDate')} onSubmit={form.submit} />
      <LifespanField {...form.field('lifespanYears')} onSubmit={form.submit} />
      <DiscardDialog {...guard.dialog} />
    </Screen>
  );
}
