import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../../components/ui/Icon';
import { Column } from '../../../components/ui/Layout';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { ScreenTitle } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../rules/format';
import { placeIn, type Sitting, type Step } from '../../../rules/sitting';
import { space } from '../../../theme/tokens';
import { exerciseIcon } from '../exerciseIcon';

export function IntroStep({
  sitting,
  step: { prompt, text, passage, hint },
}: {
  sitting: Sitting;
  step: Step;
}) {
  const { navigate } = useNavigation();
  return (
    <>
      <Column gap="md" style={styles.heading}>
        <IconTile name={exerciseIcon(sitting.exerciseId)} size={56} />
        <ScreenTitle
          title={prompt}
          subtitle={`${formatCount(placeIn(sitting).count, 'step')}, kept in your journal`}
        />
      </Column>
      <Section title="Why it helps">
        <Text variant="reading">{text}</Text>
      </Section>
      {passage && (
        <RowGroup>
          <ListRow
            icon="book-outline"
            tone="amber"
            title="Read the passage"
            detail={hint}
            onPress={() => navigate('Passage', passage)}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.md } });
