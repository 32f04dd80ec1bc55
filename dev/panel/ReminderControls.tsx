import { Platform } from 'react-native';
import { ListRow, RowGroup } from '../../src/components/ui/ListRow';
import { Section } from '../../src/components/ui/Section';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import { useSelect } from '../../src/hooks/useSelect';
import { formatCount } from '../../src/rules/format';
import { fakes } from '../services';

const { state, tap, pressDone } = fakes.reminders;

export function ReminderControls() {
  const { permission, pending } = useSelect(state);
  const [next] = pending;
  return (
    <Section title="Notifications">
      <RowGroup>
        <SwitchRow
          title="Deny notifications"
          detail="The app notices when you leave it and return"
          value={permission === 'denied'}
          onChange={(denied) => state.setState({ permission: denied ? 'denied' : 'granted' })}
        />
        <ListRow
          title={`${formatCount(pending.length, 'reminder')} scheduled`}
          detail={next && `Next: ${next.message.title}, ${next.days} at ${next.time}`}
        />
        {next?.message.check && (
          <ListRow title="Press Done on the next" onPress={() => pressDone(next)} />
        )}
        {/* A browser takes its links from the address bar alone. */}
        {next && Platform.OS !== 'web' && (
          <ListRow title="Tap the next" onPress={() => tap(next)} />
        )}
      </RowGroup>
    </Section>
  );
}
