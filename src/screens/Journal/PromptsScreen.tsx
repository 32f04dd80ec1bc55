import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Prompt } from '../../../contract/content/prompt';
import { LockMark } from '../../components/domain/LockMark';
import { Card } from '../../components/ui/Card';
import { ChipStrip } from '../../components/ui/ChipStrip';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import bundledPrompts from '../../data/prompts.json';
import { useContent } from '../../hooks/useContent';
import { useParams } from '../../hooks/useParams';
import { usePlan } from '../../hooks/usePlan';
import { useToday } from '../../hooks/useToday';
import { formatCount } from '../../rules/format';
import { categoriesOf, promptForDay } from '../../rules/journal/prompts';
import { unlocked } from '../../rules/limits';
import { space } from '../../theme/tokens';

export function PromptsScreen() {
  const navigation = useNavigation();
  const day = useParams<'Prompts'>()?.day;
  const { paid, isLocked, ifAllowed } = usePlan();
  const prompts = useContent('prompts', bundledPrompts);
  const open = unlocked(paid, prompts);
  const suggested = promptForDay(useToday(), open);
  // Null gathers the free prompts, which would otherwise be scattered among locked ones.
  const categories = [...(paid ? [] : [null]), ...categoriesOf(prompts)];
  const [chosen, setChosen] = useState<string | null>(null);
  const category = categories.includes(chosen) ? chosen : categories[0];
  const listed = category ? prompts.filter((prompt) => prompt.category === category) : open;

  // The editor takes this screen's place, so closing it leads back to the journal.
  const answer = (item: Prompt) =>
    navigation.isFocused() &&
    ifAllowed({ to: 'open', item }, () =>
      navigation.dispatch(
        StackActions.replace('NewEntry', { promptId: item.id, ...(day && { day }) }),
      ),
    );

  return (
    <Screen title="Prompts" subtitle={`${formatCount(prompts.length, 'question')} to write about`}>
      {suggested && (
        <Card hero onPress={() => answer(suggested)} style={styles.suggestion}>
          <Row spread>
            <Text variant="caption" color="onAccent">
              For today
            </Text>
            <Icon name="arrow-forward" color="onAccent" />
          </Row>
          <Text variant="quote" color="onAccent">
            {suggested.text}
          </Text>
        </Card>
      )}
      <ChipStrip
        label="Category"
        options={categories}
        nameOf={(each) => each ?? 'Free'}
        value={category ?? null}
        onChange={setChosen}
      />
      <RowGroup>
        {listed.map((prompt) => (
          <ListRow
            key={prompt.id}
            testID="prompt"
            title={prompt.text}
            detail={category ? undefined : prompt.category}
            trailing={isLocked(prompt) ? <LockMark /> : undefined}
            onPress={() => answer(prompt)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestion: { gap: space.md },
});
