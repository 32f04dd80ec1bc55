import { RowGroup } from '../../src/components/ui/ListRow';
import { Section } from '../../src/components/ui/Section';
import { fakes } from '../services';
import { FakeSwitch } from './FakeSwitch';

const { state } = fakes.deviceLock;

export const LockControls = () => (
  <Section title="The phone's lock">
    <RowGroup>
      <FakeSwitch title="Refuse to unlock" state={state} flag="refuses" />
      <FakeSwitch title="The phone has no passcode" state={state} flag="noPasscode" />
    </RowGroup>
  </Section>
);
