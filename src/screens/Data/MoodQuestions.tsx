import { MoodPicker } from '../../components/domain/Mood';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import type { UnknownMood } from '../../rules/transfer/incoming';
import type { MoodAnswers } from '../../rules/transfer/sources/daylio';
import { PagedSection } from './PagedSection';
import { countOf } from './wording';

interface Props {
  moods: UnknownMood[];
  answers: MoodAnswers;
  onChange(answers: MoodAnswers): void;
}

export function MoodQuestions({ moods, answers, onChange }: Props) {
  return (
    <PagedSection
      title="Your own moods"
      lead="Choose the nearest mood for each. One that you leave becomes a tag."
      items={moods}
      pageSize={20}
    >
      {({ name, entryIds }) => (
        <Card key={name} role="group" aria-label={name}>
          <Column gap="md">
            <Row spread>
              <Column fill>
                <Text variant="strong">{name}</Text>
              </Column>
              <Text variant="small" color="muted">
                {countOf('entries', entryIds.length)}
              </Text>
            </Row>
            <MoodPicker
              value={answers.get(name) ?? null}
              onChange={(mood) => onChange(new Map(answers).set(name, mood))}
            />
          </Column>
        </Card>
      )}
    </PagedSection>
  );
}
