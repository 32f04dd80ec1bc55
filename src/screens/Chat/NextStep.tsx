import { useNavigation } from '@react-navigation/native';
import { FREE_CHATS_PER_DAY } from '../../../contract/api';
import { Banner } from '../../components/ui/Banner';
import { NotSetUp } from '../Account/NotSetUp';
import { Consent } from './Consent';
import type { ChatAccess } from './useChatAccess';

const SIGN_IN_REASONS = {
  signedOut: 'Sign in to talk with the companion. It takes only an email address.',
  lapsed: 'Please sign in again. Your messages and everything else are still here.',
};

/** What the user has to do before the companion can answer, if anything. */
export function NextStep({ access, inCrisis }: { access: ChatAccess; inCrisis: boolean }) {
  const { setUp, consented, status, remaining } = access;
  const { navigate } = useNavigation();
  if (!setUp) return <NotSetUp what="Chat" />;
  if (!consented) return <Consent />;
  if (status !== 'signedIn') {
    return (
      <Banner
        icon="person-outline"
        message={SIGN_IN_REASONS[status]}
        action={{ label: 'Sign in', onPress: () => navigate('SignIn') }}
      />
    );
  }
  return (
    remaining === 0 && (
      <Banner
        icon="moon-outline"
        message={`You have reached the daily limit of ${FREE_CHATS_PER_DAY} free messages. There will be more tomorrow.`}
        // Nothing is sold beneath the crisis card.
        action={
          inCrisis ? undefined : { label: 'See Hodie Plus', onPress: () => navigate('Paywall') }
        }
      />
    )
  );
}
