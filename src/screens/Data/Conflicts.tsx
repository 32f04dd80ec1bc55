import { Card } from '../../components/ui/Card';
import { Badge } from '../../components/ui/Chip';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatCount, formatDay } from '../../rules/format';
import { COPY_TAG, excerptsOf, type Conflict } from '../../rules/transfer/conflicts';
import { PagedSection } from './PagedSection';

function Version({ place, words, wins }: { place: string; words: string; wins: boolean }) {
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Text variant="small" color="muted">
          {place}
        </Text>
        <Badge label={wins ? 'Kept' : 'Kept as a copy'} tone={wins ? 'accent' : 'amber'} />
      </Row>
      <Text variant="reading">{words || 'No text'}</Text>
    </Column>
  );
}

function ConflictCard({ conflict }: { conflict: Conflict }) {
  const { here, inFile } = excerptsOf(conflict);
  return (
    <Card>
      <Column gap="md">
        <Text variant="strong" level={3}>
          {formatDay(conflict.here.day, 'long')}
        </Text>
        <Version place="On this device" words={here} wins={!conflict.fileWins} />
        <Version place="In the file" words={inFile} wins={conflict.fileWins} />
      </Column>
    </Card>
  );
}

export function Conflicts({ conflicts }: { conflicts: Conflict[] }) {
  return (
    <PagedSection
      title={formatCount(conflicts.length, 'conflict')}
      lead={`Where an entry's texts differ, both are kept. The copy is tagged "${COPY_TAG}".`}
      items={conflicts}
      pageSize={2}
    >
      {(conflict) => <ConflictCard key={conflict.copy.id} conflict={conflict} />}
    </PagedSection>
  );
}
