import { StyleSheet } from 'react-native';
import { Mark } from '../../components/domain/Mark';
import { Chip } from '../../components/ui/Chip';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { space } from '../../theme/tokens';

const OPENERS = ['Something is worrying me', 'I have a decision to make', "I can't switch off"];

/** An empty conversation, with a few first words to pick from. */
export function Openers({ onPick }: { onPick(words: string): void }) {
  return (
    <Column gap="lg" style={styles.middle}>
      <Mark size={44} />
      <Text variant="serifHeading" level={2} centered>
        What is on your mind?
      </Text>
      <Column style={styles.centred}>
        {OPENERS.map((words) => (
          <Chip key={words} label={words} onPress={() => onPick(`${words}. `)} />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.lg,
  },
  centred: { alignItems: 'center', maxWidth: '100%' },
});
