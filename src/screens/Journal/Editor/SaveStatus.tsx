import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useSelect } from '../../../hooks/useSelect';
import { space } from '../../../theme/tokens';
import type { DraftProps } from './useEntryField';

const LOOKS = {
  saving: { words: 'Saving', icon: 'ellipsis-horizontal', ink: 'muted' },
  saved: { words: 'Saved', icon: 'checkmark', ink: 'muted' },
  notSaved: { words: 'Not saved', icon: 'alert-circle-outline', ink: 'danger' },
} as const;

/** Not a live region, which would speak at every pause. The storage banner announces a failure. */
export function SaveStatus({ draft }: DraftProps) {
  const status = useSelect(draft, (state) => state.status);
  if (status === 'untouched' || status === 'empty') return null;
  const { words, icon, ink } = LOOKS[status];
  return (
    <Row gap="xs" style={styles.status}>
      <Icon name={icon} size={15} color={ink} />
      <Text testID="save-status" variant="label" color={ink} style={styles.words}>
        {words}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, marginRight: space.xs },
  words: { flexShrink: 1 },
});
