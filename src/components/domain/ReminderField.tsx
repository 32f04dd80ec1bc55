import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useSelect } from '../../hooks/useSelect';
import { formatClockTime } from '../../rules/format';
import type { ReminderPermission } from '../../services/reminders/types';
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

function obstacleTo(time: string | null, permission: ReminderPermission | null) {
  if (permission === 'unavailable') return 'Needs the phone app';
  if (permission !== 'denied') return undefined;
  return time ? `${formatClockTime(time)}, once allowed` : 'Needs notifications';
}

/** A reminder's switch and time. While none can be delivered, it is off and the chosen time is kept. */
export function ReminderField({ label, value, onChange, ...field }: Props) {
  const { reminders, services } = useStores();
  const { permission } = useSelect(reminders);
  const ask = useAction(reminders.requestPermission);
  const openSettings = useAction(() => services.reminders.openSettings());
  const obstacle = obstacleTo(value, permission);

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
          detail={obstacle}
          disabled={!!obstacle}
          value={value !== null && !obstacle}
          onChange={turn}
        />
      </RowGroup>
      {permission === 'denied' && (
        <Banner
          icon="notifications-off-outline"
          message="Notifications are off for Hodie, so reminders can't reach you."
          action={{ label: 'Open system settings', onPress: openSettings.run }}
        />
      )}
      {value !== null && (!obstacle || value === '') && (
        <TimeField label="Reminder time" value={value} onChange={onChange} {...field} />
      )}
    </>
  );
}
