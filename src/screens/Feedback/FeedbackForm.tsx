import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { DiscardDialog } from '../../components/ui/ConfirmDialog';
import { growingInput } from '../../components/ui/growingInput';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextField } from '../../components/ui/TextField';
import { useStores } from '../../contexts/stores';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSelect } from '../../hooks/useSelect';
import { feedbackFormSchema, reportOf } from '../../rules/feedback';
import { formatCount } from '../../rules/format';
import { selectSignedIn } from '../../stores/account';
import { queuedIn } from '../../stores/feedback';
import { RatingField } from './RatingField';

export function FeedbackForm({ id, reported }: { id: string; reported?: string }) {
  const { navigate } = useNavigation();
  const { account, feedback, activity } = useStores();
  const signedIn = useSelect(account, selectSignedIn);
  const waiting = useSelect(feedback.outbox, (view) => queuedIn(view).length);
  const reporting = reported !== undefined;

  const form = useForm(
    feedbackFormSchema,
    { text: reporting ? reportOf(reported) : '', rating: null as number | null, attachLog: false },
    ({ text, rating, attachLog }) =>
      feedback.queue(
        { id, text, rating, log: attachLog ? activity.entries() : undefined },
        { reporting },
      ),
  );
  const guard = useLeaveGuard(form.changed);

  return (
    <Screen
      title={reporting ? 'Report a reply' : 'Send feedback'}
      subtitle={
        reporting
          ? 'Of your chat, only the words below are sent. Change them, or add what was wrong.'
          : 'What helps, and what is missing?'
      }
      footer={<Button label="Send" size="large" busy={form.busy} onPress={form.submit} />}
    >
      <TextField
        {...form.field('text')}
        label={reporting ? 'Your report' : 'Your feedback'}
        multiline
        style={growingInput}
        hint={
          signedIn
            ? 'It is kept with your email address.'
            : 'It goes once you sign in, with your email address.'
        }
      />
      {!reporting && <RatingField {...form.field('rating')} />}
      <RowGroup>
        <SwitchRow
          title="Attach the activity log"
          detail="Events and errors, never your words"
          value={form.values.attachLog}
          onChange={form.field('attachLog').onChange}
        />
        {form.values.attachLog && (
          <ListRow title="See what it holds" onPress={() => navigate('Activity')} />
        )}
      </RowGroup>
      {waiting > 0 && (
        <Banner
          icon="time-outline"
          message={`Still waiting to be sent: ${formatCount(waiting, 'earlier note')}.`}
          action={signedIn ? undefined : { label: 'Sign in', onPress: () => navigate('SignIn') }}
        />
      )}
      <DiscardDialog {...guard.dialog} />
    </Screen>
  );
}
