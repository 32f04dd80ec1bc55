import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useSelect } from '../../hooks/useSelect';
import { formatClockTime } from '../../rules/format';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { TimeField } from '../ui/TimeField';

const FIRST_TIME = '08:00';

interface Props {
  label: string;
  /** Null while off. On, it is `HH:mm`, or empty while the time is half typed. */
  value: string | null;
  onChange(value: string | null): void;
  hint?: string;
  error?: string;
}

/** A reminder's switch and time. While none can be delivered, it is off and the chosen time is kept. */
export function ReminderField({ label, value, onChange, ...field }: Props) {
  const { reminders, services } = useStores();
  const { permission } = useSelect(reminders);
  const ask = useAction(reminders.requestPermission);
  const openSettings = useAction(() => services.reminders.openSettings());
  const blocked = permission === 'denied' || permission === 'unavailable';

  function turn(on: boolean) {
    onChange(on ? FIRST_TIME : null);
    if (on) void ask.run();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title={label}
          detail={blocked && value ? `Paused, set for ${formatClockTime(value)}` : undefined}
          disabled={blocked}
          value={value !== null && !blocked}
          onChange={turn}
        />
      </RowGroup>
      {permission === 'unavailable' && (
        <Banner
          tone="muted"
          icon="phone-portrait-outline"
          message="Reminders need the phone app."
        />
      )}
      {permission === 'denied' && (
        <Banner
          icon="notifications-off-outline"
          message="Notifications are off for Hodie, so reminders can't reach you."
          action={{ label: 'Open system settings', onPress: openSettings.run }}
        />
      )}
      {value !== null && (!blocked || value === '') && (
        <TimeField label="Reminder time" value={value} onChange={onChange} {...field} />
      )}
    </>
  );
}
