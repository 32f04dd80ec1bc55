import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../../contract/api';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useStores } from '../../contexts/stores';
import { useGoBack } from '../../hooks/useGoBack';
import { codeIn, isWholeCode } from '../../rules/signIn';
import { space } from '../../theme/tokens';
import { ResendButton } from './ResendButton';
import { useServerAction } from './useServerAction';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const { account, notices } = useStores();
  const goBack = useGoBack();
  const server = useServerAction();
  const [code, setCode] = useState('');
  const [resends, setResends] = useState(0);

  function signIn(given: string) {
    if (!isWholeCode(given)) return server.setProblem(`Enter the code's ${CODE_LENGTH} digits.`);
    return server.run(async () => {
      await account.signIn(email, given);
      notices.show('Signed in');
      goBack();
    });
  }

  function change(typed: string) {
    const digits = codeIn(typed);
    setCode(digits);
    server.setProblem(undefined);
    // A code has only five tries, so the same digits don't go twice by themselves.
    if (isWholeCode(digits) && digits !== code) void signIn(digits);
  }

  const resend = () =>
    server.run(async () => {
      await account.requestCode(email);
      setCode('');
      setResends(resends + 1);
      notices.show('A new code is on its way');
    });

  return (
    <Screen
      closes
      title="Check your email"
      subtitle={`A code is on its way to ${email}.`}
      footer={
        <Button label="Sign in" size="large" busy={server.busy} onPress={() => signIn(code)} />
      }
    >
      <TextField
        label="Code"
        variant="stat"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes. If it doesn't arrive, look in your spam folder.`}
        error={server.problem}
        value={code}
        onChange={change}
        onSubmitEditing={() => signIn(code)}
        style={styles.code}
      />
      <Column>
        <ResendButton key={resends} onPress={resend} />
        <Button label="Use another address" kind="text" onPress={onChangeEmail} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, textAlign: 'center', letterSpacing: space.sm },
});
