import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import type { Kind } from '../../rules/transfer/lists';
import { writesOf } from '../../rules/transfer/merge';
import { NO_ANSWERS, type Answers, type Preview } from '../../stores/transfer';
import { Conflicts } from './Conflicts';
import { MoodQuestions } from './MoodQuestions';
import { ProfileChoice } from './ProfileChoice';
import { countOf, describeSpan, describeTally, listOf } from './wording';

interface Props {
  preview: Preview;
  onImport(answers: Answers): void;
  onCancel(): void;
}

const ICONS: Record<Kind, IconName> = {
  entries: 'book-outline',
  habits: 'repeat-outline',
  checks: 'checkmark-done-outline',
  goals: 'flag-outline',
  tasks: 'checkbox-outline',
  savedQuotes: 'bookmark-outline',
  practice: 'leaf-outline',
  patterns: 'pulse-outline',
  positions: 'library-outline',
  chat: 'chatbubble-outline',
  sittings: 'create-outline',
};

export function PreviewStep({ preview: { fileName, incoming, merge }, onImport, onCancel }: Props) {
  const { source, lists, notes, unknownMoods = [] } = incoming;
  const { tallies, conflicts, profiles } = merge;
  const [span] = useState(() => describeSpan(lists));
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const answer = (given: Partial<Answers>) => setAnswers({ ...answers, ...given });
  const brings = profiles !== null || writesOf(merge, answers.bringBackErased).length > 0;
  const bringsProfile = profiles !== null && !profiles.here;
  const erased = tallies.flatMap((tally) =>
    tally.erased.length > 0 ? countOf(tally.kind, tally.erased.length) : [],
  );

  return (
    <Screen
      title={`From ${source}`}
      subtitle={fileName}
      footer={
        <Row wrap style={styles.buttons}>
          <Button label="Cancel" kind="text" onPress={onCancel} />
          <Button label="Import" onPress={() => onImport(answers)} style={styles.wide} />
        </Row>
      }
    >
      {!brings && erased.length === 0 && (
        <Banner tone="accent" message="There is nothing new in this file." />
      )}
      {profiles?.here && (
        <ProfileChoice
          here={profiles.here}
          inFile={profiles.inFile}
          takeProfile={answers.takeProfile}
          onChange={(takeProfile) => answer({ takeProfile })}
        />
      )}
      {conflicts.length > 0 && <Conflicts conflicts={conflicts} />}
      {(tallies.length > 0 || bringsProfile) && (
        <Section title={span ?? 'In this file'}>
          <RowGroup>
            {bringsProfile && (
              <ListRow
                icon="person-outline"
                title="Your profile"
                detail="Birth date and settings"
              />
            )}
            {tallies.map((tally) => (
              <ListRow
                key={tally.kind}
                icon={ICONS[tally.kind]}
                title={countOf(tally.kind, tally.total)}
                detail={describeTally(tally)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {erased.length > 0 && (
        <RowGroup>
          <SwitchRow
            title="Bring back what I deleted"
            detail={`${listOf(erased)} from an earlier import`}
            value={answers.bringBackErased}
            onChange={(bringBackErased) => answer({ bringBackErased })}
          />
        </RowGroup>
      )}
      {brings && unknownMoods.length > 0 && (
        <MoodQuestions
          moods={unknownMoods}
          answers={answers.moods}
          onChange={(moods) => answer({ moods })}
        />
      )}
      {notes.length > 0 && (
        <Section title="Good to know">
          <Card>
            <Column gap="md">
              {notes.map((note) => (
                <Row key={note} gap="md" style={styles.note}>
                  <Icon name="information-circle-outline" size={18} color="amberText" />
                  <Column fill>
                    <Text variant="small">{note}</Text>
                  </Column>
                </Row>
              ))}
            </Column>
          </Card>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'center' },
  wide: { flexGrow: 1 },
  note: { alignItems: 'flex-start' },
});
