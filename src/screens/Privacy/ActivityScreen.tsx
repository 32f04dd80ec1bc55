import { useState } from 'react';
import { ACTIVITY_LOG_LIMIT } from '../../../contract/activity';
import { Button } from '../../components/ui/Button';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../rules/format';
import { linesByDay } from './activityLines';

const PAGE = 25;

export default function ActivityScreen() {
  const [entries] = useState(useStores().activity.entries);
  const [shown, setShown] = useState(PAGE);
  const today = useToday();

  return (
    <Screen
      title="Activity log"
      subtitle={`Up to ${ACTIVITY_LOG_LIMIT} recent events, and never your words. It leaves this device only if you attach it to feedback.`}
    >
      {entries.length === 0 && <Text color="muted">Nothing has been noted yet.</Text>}
      {linesByDay(entries.slice(0, shown)).map(([day, lines]) => (
        <Section key={day} title={day === today ? 'Today' : formatDay(day, 'long')}>
          <RowGroup>
            {lines.map(({ time, ...line }, place) => (
              <ListRow
                key={place}
                {...line}
                trailing={
                  <Text variant="small" color="muted">
                    {time}
                  </Text>
                }
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {entries.length > shown && (
        <Button label="Show earlier" kind="outlined" onPress={() => setShown(shown + 2 * PAGE)} />
      )}
    </Screen>
  );
}
