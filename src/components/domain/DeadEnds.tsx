import { useNavigation } from '@react-navigation/native';
import { useGoBack } from '../../hooks/useGoBack';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Where a link to something deleted or unknown ends. `what` is a noun, such as "entry". */
export function GoneScreen({ what }: { what: string }) {
  return (
    <Screen>
      <EmptyState
        level={1}
        icon="search-outline"
        tone="muted"
        title={`This ${what} isn't here`}
        message="It may have been deleted, or the link may be wrong."
        action={{ label: 'Go back', onPress: useGoBack() }}
      />
    </Screen>
  );
}

/** Where a link to something outside the user's plan ends. */
export function LockedScreen({
  title,
  message = 'This is part of Hodie Plus.',
}: {
  title: string;
  message?: string;
}) {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        level={1}
        icon="lock-closed-outline"
        tone="amber"
        title={title}
        message={message}
        action={{ label: 'See Hodie Plus', onPress: () => navigation.navigate('Paywall') }}
      />
    </Screen>
  );
}
