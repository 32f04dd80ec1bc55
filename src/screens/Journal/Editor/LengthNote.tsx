import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSelect } from '../../../hooks/useSelect';
import { formatCount, formatNumber } from '../../../rules/format';
import { ENTRY_BODY_LIMIT } from '../../../rules/records/entry';
import type { DraftProps } from './useEntryField';

const COUNTDOWN_FROM = 1000;
const FULL = `This entry is full, at ${formatNumber(ENTRY_BODY_LIMIT)} characters.`;

export function LengthNote({ draft, onContinue }: DraftProps & { onContinue(): void }) {
  // Clamped, so that nothing renders while the text is far from the limit or past it.
  const room = useSelect(draft, ({ entry }) =>
    Math.max(-1, Math.min(ENTRY_BODY_LIMIT - entry.body.length, COUNTDOWN_FROM)),
  );
  const message = room < 0 ? `${FULL} The rest goes into a new one.` : FULL;
  useAnnouncement(room > 0 ? undefined : message);

  if (room === COUNTDOWN_FROM) return null;
  return room > 0 ? (
    <Text variant="small" color="muted" style={styles.count}>
      {formatCount(room, 'character')} left
    </Text>
  ) : (
    <Banner message={message} action={{ label: 'Continue in a new entry', onPress: onContinue }} />
  );
}

const styles = StyleSheet.create({ count: { alignSelf: 'flex-end' } });
