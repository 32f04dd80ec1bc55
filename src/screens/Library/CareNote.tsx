import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { themedStyles } from '../../contexts/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { radius, space } from '../../theme/tokens';

const OPENINGS = {
  chapter: 'This chapter touches on suicide.',
  passage: 'This passage touches on suicide.',
  results: 'The results below come from passages that touch on suicide.',
};
const REASSURANCE =
  'These are ancient views, not advice. If life feels too heavy, there is someone you can talk to.';

interface Props {
  about: keyof typeof OPENINGS;
  /** Given where the note is pinned over the text. */
  onDismiss?(): void;
}

export function CareNote({ about, onDismiss }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  // Pinned at a large size, the whole note would leave no room to read.
  const brief = useLargeText() && onDismiss;
  return (
    <View role="note" style={styles.note}>
      <Text variant="small" style={styles.words}>
        {brief ? OPENINGS[about] : `${OPENINGS[about]} ${REASSURANCE}`}
      </Text>
      <Row spread gap="xs">
        <Button
          label="Get help now"
          icon={brief ? undefined : 'heart-outline'}
          kind="text"
          size="small"
          onPress={() => navigation.navigate('Help')}
          style={styles.help}
        />
        {onDismiss && (
          <Button label="Dismiss note" icon="close" iconOnly kind="text" onPress={onDismiss} />
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    paddingTop: space.lg,
    paddingBottom: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.accentSoft,
  },
  words: { paddingHorizontal: space.lg },
  help: { flexShrink: 1 },
}));
