// SLOT
import { RowGroup } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { TimeField } from '../ui/TimeField';

interface Props {
  label: string;
  /** Null while off. On, it is `HH:mm`, or empty while the time is half typed. */
  value: string | null;
  onChange(value: string | null): void;
  error?: string;
}

export function ReminderField({ label, value, onChange, error }: Props) {
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title={label}
          value={value !== null}
          onChange={(on) => onChange(on ? '08:00' : null)}
        />
      </RowGroup>
      {value !== null && (
        <TimeField label="Reminder time" value={value} onChange={onChange} error={error} />
      )}
    </>
  );
}
