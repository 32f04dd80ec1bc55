import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Mark } from '../../components/domain/Mark';
import { ThemePicker } from '../../components/domain/ThemePicker';
import { Banner } from '../../components/ui/Banner';
import { Column } from '../../components/ui/Layout';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useChangeProfile, useProfile } from '../../hooks/useProfile';
import { space } from '../../theme/tokens';
import { usePurchases } from '../Paywall/usePurchases';
import { AccountRows } from './AccountRows';
import { AppLockRow } from './AppLockRow';
import { ContentRow } from './ContentRow';
import { ReminderSettings } from './ReminderSettings';

export default function SettingsScreen() {
  const { navigate } = useNavigation();
  const profile = useProfile();
  const change = useChangeProfile();
  const { status, restore, failure } = usePurchases();

  return (
    <Screen title="Settings">
      <ReminderSettings />
      <Section title="Look and sound">
        <ThemePicker value={profile.theme} onChange={(theme) => change({ theme })} />
        <RowGroup>
          <SwitchRow
            icon="volume-medium-outline"
            title="Sounds"
            detail="Breathing tones and scenes"
            value={profile.soundsOn}
            onChange={(soundsOn) => change({ soundsOn })}
          />
          <SwitchRow
            icon="pulse-outline"
            title="Haptics"
            value={profile.hapticsOn}
            onChange={(hapticsOn) => change({ hapticsOn })}
          />
          <ListRow
            icon="hourglass-outline"
            title="Mortality clock"
            detail="Birth date, lifespan and widget"
            onPress={() => navigate('Clock')}
          />
        </RowGroup>
      </Section>
      <Section title="Plan and account">
        <RowGroup>
          <ListRow
            icon="sparkles-outline"
            tone="amber"
            title="Subscription"
            detail={status}
            onPress={() => navigate('Paywall')}
          />
          <ListRow
            icon="refresh-outline"
            title="Restore purchases"
            detail={restore.busy ? 'Asking the store' : undefined}
            trailing={false}
            onPress={restore.run}
          />
          <AccountRows />
        </RowGroup>
        {!!failure && <Banner tone="danger" message={failure} />}
      </Section>
      <Section title="Your data">
        <RowGroup>
          <AppLockRow />
          <ListRow
            icon="swap-vertical-outline"
            title="Export and import"
            onPress={() => navigate('Data')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy"
            onPress={() => navigate('Privacy')}
          />
          <ListRow icon="list-outline" title="Activity log" onPress={() => navigate('Activity')} />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete all data"
            onPress={() => navigate('DeleteAll')}
          />
        </RowGroup>
      </Section>
      <Section title="Hodie">
        <RowGroup>
          <ContentRow />
          <ListRow icon="mail-outline" title="Send feedback" onPress={() => navigate('Feedback')} />
        </RowGroup>
      </Section>
      <Column gap="md" style={styles.colophon}>
        <Mark size={28} />
        <Text variant="small" color="muted" centered>
          Hodie is Latin for today.
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ colophon: { alignItems: 'center', marginTop: space.gutter } });
