import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../src/components/ui/Icon';
import { ListRow, RowGroup } from '../../src/components/ui/ListRow';
import { Section } from '../../src/components/ui/Section';
import { Sheet } from '../../src/components/ui/Sheet';
import { Touchable } from '../../src/components/ui/Touchable';
import { SCRIM } from '../../src/theme/tokens';
import { TEN_YEARS } from '../sample/sampleRecords';
import { fakes } from '../services';
import { FakeSwitch } from './FakeSwitch';
import { LockControls } from './LockControls';
import { ReminderControls } from './ReminderControls';

const SAMPLES = [
  { title: 'A week', days: 7 },
  { title: 'Ten years', days: TEN_YEARS },
  { title: 'A fresh install', days: 0 },
];

export function DevPanel({ onLoadDays }: { onLoadDays(days: number): void }) {
  const [open, setOpen] = useState(false);

  function load(days: number) {
    setOpen(false);
    fakes.storage.state.setState({ full: false, readsFail: false });
    onLoadDays(days);
  }

  return (
    <>
      <Touchable
        testID="dev-handle"
        aria-label="Dev panel"
        onPress={() => setOpen(true)}
        style={styles.handle}
      >
        <Icon name="construct" size={12} color="onAccent" />
      </Touchable>
      <Sheet visible={open} title="Dev panel" onClose={() => setOpen(false)}>
        <Section title="Replace all data with">
          <RowGroup>
            {SAMPLES.map(({ title, days }) => (
              <ListRow key={title} title={title} onPress={() => load(days)} />
            ))}
          </RowGroup>
        </Section>
        <Section title="Store">
          <RowGroup>
            <FakeSwitch title="Decline purchases" state={fakes.billing.state} flag="declines" />
            <FakeSwitch
              title="Store is unreachable"
              state={fakes.billing.state}
              flag="unreachable"
            />
            <ListRow title="Expire the plan" onPress={fakes.billing.expire} />
          </RowGroup>
        </Section>
        <Section title="Storage">
          <RowGroup>
            <FakeSwitch title="Storage is full" state={fakes.storage.state} flag="full" />
          </RowGroup>
        </Section>
        <ReminderControls />
        <LockControls />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 16,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: SCRIM,
  },
});
