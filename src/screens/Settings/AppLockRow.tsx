import { SwitchRow } from '../../components/ui/SwitchRow';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useSelect } from '../../hooks/useSelect';

const DETAILS = {
  ready: 'Face, fingerprint or passcode',
  noPasscode: 'Needs a passcode on this phone',
  unavailable: 'Not available in a browser',
};

export function AppLockRow() {
  const { appLock } = useStores();
  const { on, availability } = useSelect(appLock);
  return (
    <SwitchRow
      icon="lock-closed-outline"
      title="App lock"
      detail={DETAILS[availability ?? 'ready']}
      disabled={!on && availability === 'unavailable'}
      value={on}
      onChange={useAction(appLock.turn).run}
    />
  );
}
