import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use } from 'react';
import { z } from 'zod/v3';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { RestartContext, useStores } from '../../contexts/stores';
import { useForm } from '../../hooks/useForm';
import { useSelect } from '../../hooks/useSelect';
import { formatCount } from '../../rules/format';
import type { AccountState } from '../../stores/account';
import { deleteAll } from '../../stores/deleteAll';
import { queuedIn } from '../../stores/feedback';

const WORD = 'DELETE';

const confirmationSchema = z.object({
  word: z.string().refine((typed) => typed.trim() === WORD, `Type ${WORD}, in capitals.`),
});

function Confirmation({ status, email }: AccountState) {
  const { navigate } = useNavigation();
  const stores = useStores();
  const restart = use(RestartContext);
  const accountStays = email !== null && status !== 'signedIn';
  const unsent = useSelect(stores.feedback.outbox, (view) => queuedIn(view).length);
  const form = useForm(confirmationSchema, { word: '' }, () => deleteAll(stores, restart));
  // Anything written elsewhere while the server is being asked would be wiped with the rest.
  usePreventRemove(form.busy, () => stores.notices.show('Deleting. This takes a moment.'));

  return (
    <Screen
      title="Delete all data"
      subtitle={`Your journal, unfinished exercises, habits, goals, chat, settings and reminders are erased from this device${
        status === 'signedIn' ? `, and the account ${email} from the server` : ''
      }. This can't be undone.`}
      footer={
        <Button
          label={accountStays ? 'Delete from this device only' : 'Delete everything'}
          size="large"
          danger
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {accountStays && (
        <Banner
          tone={status === 'lapsed' ? 'danger' : 'amber'}
          message={`Nothing is deleted yet. You are signed out, so the account ${email} would stay on the server.`}
          action={{ label: 'Sign in first', onPress: () => navigate('SignIn') }}
        />
      )}
      {unsent > 0 && (
        <Banner
          icon="time-outline"
          message={`${formatCount(unsent, 'note')} of feedback will be deleted unsent. An export doesn't hold feedback.`}
        />
      )}
      <TextField
        {...form.field('word')}
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <RowGroup>
        <ListRow
          icon="download-outline"
          title="Export a copy first"
          detail="You can restore from it later"
          disabled={form.busy}
          onPress={() => navigate('Data')}
        />
        <ListRow
          icon="card-outline"
          tone="amber"
          title="A subscription goes on"
          detail="This does not cancel it. Do that in your store's settings."
        />
        <ListRow
          icon="albums-outline"
          tone="amber"
          title="Copies elsewhere stay"
          detail="Hodie can't reach exports that you saved, or your phone's earlier backups."
        />
      </RowGroup>
    </Screen>
  );
}

export default function DeleteAllScreen() {
  const account = useSelect(useStores().account);
  // After a 401 the button wipes only the device, so the word must be typed anew.
  return <Confirmation key={account.status} {...account} />;
}
