import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useStores } from '../../contexts/stores';
import { useForm } from '../../hooks/useForm';
import { useSelect } from '../../hooks/useSelect';
import { emailFormSchema } from '../../rules/signIn';
import { useServerAction } from './useServerAction';

export function EmailStep({ initial, onSent }: { initial: string; onSent(email: string): void }) {
  const { account } = useStores();
  const { waiting } = useSelect(account.deletion);
  const server = useServerAction();
  const form = useForm(emailFormSchema, { email: initial }, ({ email }) =>
    server.run(() => account.requestCode(email).then(() => onSent(email))),
  );
  const email = form.field('email');

  return (
    <Screen
      closes
      title="Sign in"
      subtitle="Only chat and feedback need an account. Your journal stays on this device."
      footer={<Button label="Send code" size="large" busy={form.busy} onPress={form.submit} />}
    >
      <TextField
        {...email}
        label="Email"
        hint="There is no password. You get a code by email, and the first one makes your account."
        error={email.error ?? server.problem}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      {waiting && (
        <Banner message="Your earlier account is still to be deleted. That is done before a code is sent." />
      )}
    </Screen>
  );
}
