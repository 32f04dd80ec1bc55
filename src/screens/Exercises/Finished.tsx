import { StackActions, useNavigation } from '@react-navigation/native';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { MoodLabel } from '../../components/domain/Mood';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { useReturnToToday } from '../../hooks/useReturnToToday';
import { useSelect } from '../../hooks/useSelect';
import { Written, type Prompts } from './Written';

/** The answers, read back in one piece. */
export function Finished({ entryId, prompts }: { entryId: string; prompts: Prompts }) {
  const navigation = useNavigation();
  const returnToToday = useReturnToToday();
  const entry = useSelect(useStores().records.entries, (view) => view.get(entryId));
  if (!entry) return <GoneScreen what="entry" />;
  return (
    <Screen
      closes
      title="In your words"
      subtitle={entry.title ?? undefined}
      footer={
        <Column gap="sm">
          <Button label="Back to Today" size="large" onPress={returnToToday} />
          <Button
            label="Open in journal"
            kind="text"
            onPress={() => navigation.dispatch(StackActions.replace('Entry', { id: entryId }))}
          />
        </Column>
      }
    >
      {entry.mood && <MoodLabel mood={entry.mood} />}
      {!!entry.body && <Written body={entry.body} prompts={prompts} />}
    </Screen>
  );
}
