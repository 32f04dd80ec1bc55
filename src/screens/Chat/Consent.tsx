import { useNavigation } from '@react-navigation/native';
import { CHAT_HISTORY_LIMIT } from '../../../contract/api';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useSelect } from '../../hooks/useSelect';
import { selectSignedIn } from '../../stores/account';

/** Says where the text goes, and asks before any does. */
export function Consent() {
  const { navigate } = useNavigation();
  const { account, chat } = useStores();
  const signedIn = useSelect(account, selectSignedIn);
  const agree = useAction(async () => {
    if (!signedIn) navigate('SignIn');
    await chat.consent.put({});
  });

  return (
    <Column gap="lg">
      <RowGroup>
        <ListRow
          icon="sparkles-outline"
          title="It is an AI"
          detail="It can be wrong, and is no place for a diagnosis or an emergency."
        />
        <ListRow
          icon="paper-plane-outline"
          title="Your messages are sent"
          detail={`The last ${CHAT_HISTORY_LIMIT} go through Hodie's server to the AI model that replies, which another company may run. Hodie's server stores none of the text.`}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Your journal is not"
          detail="Nor are your habits or goals."
        />
      </RowGroup>
      <Column gap="xs">
        <Button label={signedIn ? 'Agree and start' : 'Agree and sign in'} onPress={agree.run} />
        <Button
          label="Read the privacy statement"
          kind="text"
          size="small"
          onPress={() => navigate('Privacy')}
        />
      </Column>
    </Column>
  );
}
