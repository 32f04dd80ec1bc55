import { useRef, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import type { useClosingForm } from '../../hooks/useClosingForm';
import { Button } from './Button';
import { DiscardDialog } from './ConfirmDialog';
import { Column } from './Layout';
import { Screen } from './Screen';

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
