import { useState } from 'react';
import { ReminderField } from '../../components/domain/ReminderField';
import { Section } from '../../components/ui/Section';
import { useChangeProfile, useProfile } from '../../hooks/useProfile';
import { profileSchema } from '../../rules/records/profile';

const errorIn = (time: string | null) =>
  profileSchema.shape.reminderTime.safeParse(time).error?.issues[0]?.message;

export function ReminderSettings() {
  const saved = useProfile().reminderTime;
  const change = useChangeProfile();
  // A half-typed time stays in the field, while the last whole one stays in force.
  const [field, setField] = useState({ saved, typed: saved });
  if (field.saved !== saved) setField({ saved, typed: saved });

  function choose(typed: string | null) {
    setField({ saved, typed });
    if (!errorIn(typed)) change({ reminderTime: typed });
  }

  return (
    <Section title="Reminders">
      <ReminderField
        label="Daily reminder"
        hint="A habit can have its own reminder too."
        value={field.typed}
        onChange={choose}
        error={errorIn(field.typed)}
      />
    </Section>
  );
}
