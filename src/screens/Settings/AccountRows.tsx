import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { ListRow } from '../../components/ui/ListRow';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useSelect } from '../../hooks/useSelect';

function SignOutRow({ email }: { email: string }) {
  const { account, notices } = useStores();
  const [asking, setAsking] = useState(false);
  const signOut = useAction(async () => {
    setAsking(false);
    await account.signOut();
    notices.show('Signed out');
  });

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        detail={email}
        trailing={false}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title="Sign out?"
        message="Everything on this device stays. To chat again you will need a new code."
        confirmLabel="Sign out"
        onConfirm={signOut.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

export function AccountRows() {
  const { navigate } = useNavigation();
  const { account, services } = useStores();
  const { status, email } = useSelect(account);
  const { waiting } = useSelect(account.deletion);

  return (
    <>
      {status === 'signedIn' && email ? (
        <SignOutRow email={email} />
      ) : (
        <ListRow
          icon="person-outline"
          title={status === 'lapsed' ? 'Sign in again' : 'Sign in'}
          detail={services.api ? 'Only for chat and feedback' : 'Not set up in this build'}
          onPress={() => navigate('SignIn')}
        />
      )}
      {waiting && (
        <ListRow
          icon="time-outline"
          tone="amber"
          title="Deleting your earlier account"
          detail="It finishes when the server can be reached"
        />
      )}
    </>
  );
}
