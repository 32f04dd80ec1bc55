import { useRef, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import type { z } from 'zod/v3';
import { Button } from '../../components/ui/Button';
import { DiscardDialog } from '../../components/ui/ConfirmDialog';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

/** A form that closes its screen once saved, and asks before anything typed is lost. */
export function useClosingForm<Values extends object, Valid>(
  schema: z.ZodType<Valid, z.ZodTypeDef, unknown>,
  initial: Values,
  save: (valid: Valid) => Promise<unknown>,
) {
  const goBack = useGoBack();
  const form = useForm(schema, initial, (valid) => save(valid).then(close));
  const guard = useLeaveGuard(form.changed);

  function close(): void {
    guard.release();
    goBack();
  }

  return { ...form, close, dialog: guard.dialog };
}

interface Props {
  title: string;
  form: Pick<ReturnType<typeof useClosingForm>, 'submit' | 'busy' | 'dialog'>;
  actions?: ReactNode;
  children: ReactNode;
}

export function FormScreen({ title, form, actions, children }: Props) {
  const scroll = useRef<ScrollView>(null);

  // If the form stays, a field has a message, and it must not be out of sight.
  async function submit() {
    Keyboard.dismiss();
    await form.submit();
    scroll.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      closes
      title={title}
      actions={actions}
      scrollRef={scroll}
      footer={<Button label="Save" size="large" busy={form.busy} onPress={submit} />}
    >
      <Column gap="card">{children}</Column>
      <DiscardDialog {...form.dialog} />
    </Screen>
  );
}
