import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { WaitingScreen } from '../../components/ui/WaitingScreen';
import { useStores } from '../../contexts/stores';
import { useGoBack } from '../../hooks/useGoBack';
import { useParams } from '../../hooks/useParams';
import { useSelect } from '../../hooks/useSelect';
import { selectSignedIn } from '../../stores/account';
import { NotSetUp } from '../Account/NotSetUp';
import { FeedbackForm } from './FeedbackForm';

function Thanks({ sent }: { sent: boolean }) {
  const { navigate } = useNavigation();
  const needsSignIn = !useSelect(useStores().account, selectSignedIn) && !sent;
  const when = needsSignIn ? 'as soon as you have signed in' : 'as soon as the server can take it';
  return (
    <Screen
      footer={
        <Button
          label="Done"
          size="large"
          kind={needsSignIn ? 'outlined' : 'filled'}
          onPress={useGoBack()}
        />
      }
    >
      <EmptyState
        level={1}
        icon={sent ? 'checkmark' : 'time-outline'}
        title="Thank you"
        message={sent ? 'Your feedback has been sent.' : `Your feedback will be sent ${when}.`}
        action={needsSignIn ? { label: 'Sign in', onPress: () => navigate('SignIn') } : undefined}
      />
    </Screen>
  );
}

export default function FeedbackScreen() {
  const { services, records, feedback } = useStores();
  const report = useParams<'Feedback'>()?.report;
  const [id] = useState(() => services.newId());
  const status = useSelect(feedback.outbox, (view) => view.get(id)?.status);
  const chat = useSelect(records.chat);
  const reported = report === undefined ? undefined : chat.get(report)?.text;

  if (!services.api) {
    return (
      <Screen title="Send feedback">
        <NotSetUp what="Feedback" />
      </Screen>
    );
  }
  if (status) return <Thanks sent={status === 'sent'} />;
  if (report === undefined || reported !== undefined)
    return <FeedbackForm id={id} reported={reported} />;
  return chat.complete ? <GoneScreen what="reply" /> : <WaitingScreen />;
}
