import { use } from 'react';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { RestartContext, useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useSelect } from '../../hooks/useSelect';
import { wipeDevice } from '../../stores/deleteAll';
import { deletionReports } from '../../stores/deletionReport';

const ABOUT_THE_ACCOUNT = {
  settled: null,
  waiting: {
    title: 'This device is cleared',
    message:
      "The server couldn't be reached, so your account is not deleted yet. Hodie has kept only the key that deletes it, and keeps trying whenever it is open. Leave the app installed until it says that this is done.",
  },
  stays: {
    title: 'Your account is not deleted',
    message:
      "Hodie couldn't finish deleting it from the server. Sign in with the same address, then choose Delete all data again.",
  },
};

const dismiss = () => deletionReports.setState({ report: null });

/** Says what "Delete all data" left undone. It shows over any screen, onboarding included. */
export function DeletionNotice() {
  const stores = useStores();
  const restart = use(RestartContext);
  const { account = 'settled', leftovers = [] } = useSelect(deletionReports).report ?? {};
  const tryAgain = useAction(() => wipeDevice(stores, account, restart));
  const about = ABOUT_THE_ACCOUNT[account];
  const incomplete = leftovers.length > 0;

  return (
    <Sheet
      visible={incomplete || about !== null}
      title={incomplete || !about ? 'Not everything was removed' : about.title}
      onClose={dismiss}
    >
      {leftovers.map(({ what, cause }) => (
        <Banner key={what} tone="danger" message={`${what} could not be removed. ${cause}`} />
      ))}
      {about && <Text color="muted">{about.message}</Text>}
      <Column gap="sm">
        {incomplete && <Button label="Try again" busy={tryAgain.busy} onPress={tryAgain.run} />}
        <Button label="I understand" kind={incomplete ? 'text' : 'filled'} onPress={dismiss} />
      </Column>
    </Sheet>
  );
}
