import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MoodPicker } from '../../components/domain/Mood';
import { Card } from '../../components/ui/Card';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import type { Day } from '../../rules/days';
import { formatDay } from '../../rules/format';
import { newEntry, type Mood } from '../../rules/records/entry';
import { space } from '../../theme/tokens';
import { TYPE_NAMES } from './wording';

/** The ways to begin an entry, for today or for the `day` chosen in the calendar. */
export function NewChooser({ day, onClose }: { day?: Day; onClose(): void }) {
  const navigation = useNavigation();
  const { records, services, notices, activity } = useStores();
  const [id] = useState(() => services.newId());
  const dated = day && { day };

  const saveMood = useAction(async (mood: Mood | null) => {
    const outcome = await records.entries.put(newEntry({ id, mood, ...dated }));
    activity.log('entry_saved');
    if (outcome === 'saved') notices.show('Mood saved');
    onClose();
  });

  function open(screen: 'NewEntry' | 'Prompts') {
    onClose();
    navigation.navigate(screen, dated);
  }

  return (
    <Sheet
      visible
      title={day ? `New entry for ${formatDay(day, 'short')}` : 'New entry'}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={TYPE_NAMES.free}
          detail="A blank page"
          onPress={() => open('NewEntry')}
        />
        <ListRow
          icon="help-circle-outline"
          tone="amber"
          title={TYPE_NAMES.prompt}
          detail="One question to think about"
          onPress={() => open('Prompts')}
        />
      </RowGroup>
      <Section title="Or just a mood">
        <Card style={{ padding: space.sm }}>
          <MoodPicker value={null} onChange={saveMood.run} />
        </Card>
      </Section>
    </Sheet>
  );
}
