import { useState } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { useGoBack } from '../../hooks/useGoBack';
import { selectSignedIn } from '../../stores/account';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NotSetUp } from './NotSetUp';

export default function SignInScreen() {
  const { account, services } = useStores();
  const goBack = useGoBack();
  const [onArrival] = useState(account.getState);
  const [{ email, sent }, setStep] = useState({ email: onArrival.email ?? '', sent: false });

  if (!services.api || selectSignedIn(onArrival)) {
    return (
      <Screen closes title="Sign in">
        {services.api ? (
          <EmptyState
            icon="person-outline"
            title="You are signed in"
            message={email}
            action={{ label: 'Continue', onPress: goBack }}
          />
        ) : (
          <NotSetUp what="Sign-in" />
        )}
      </Screen>
    );
  }
  return sent ? (
    <CodeStep email={email} onChangeEmail={() => setStep({ email, sent: false })} />
  ) : (
    <EmailStep initial={email} onSent={(to) => setStep({ email: to, sent: true })} />
  );
}
