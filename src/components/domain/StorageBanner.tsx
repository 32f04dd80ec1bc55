import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../contexts/stores';
import { themedStyles } from '../../contexts/theme';
import { useSelect } from '../../hooks/useSelect';
import { COLUMN_WIDTH, space } from '../../theme/tokens';
import { AboveBar } from '../ui/AboveBar';
import { Banner } from '../ui/Banner';

function useStorageProblem() {
  const { database, activity } = useStores();
  const writeFailed = useSelect(database.writeStatus, (status) => status.failure !== null);
  const { damaged, historyFailure } = useSelect(database.health);
  const [damageSeen, setDamageSeen] = useState(false);

  if (writeFailed) {
    return {
      message:
        'Your latest changes are not saved yet. Storage may be full. Keep Hodie open and free some space; it keeps trying.',
      action: { label: 'Retry', onPress: database.retryWrites },
    };
  }
  if (historyFailure) {
    return {
      message: 'Some of your history could not be read. Nothing has been changed.',
      action: { label: 'Retry', onPress: () => database.loadHistory().catch(activity.report) },
    };
  }
  if (Object.keys(damaged).length > 0 && !damageSeen) {
    return {
      message:
        'Part of your stored data is damaged and has been set aside, untouched. An export from Settings includes it.',
      action: { label: 'Dismiss', onPress: () => setDamageSeen(true) },
    };
  }
  return null;
}

/** Says below every screen when storage is in trouble. */
export function WithStorageBanner({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const problem = useStorageProblem();
  return (
    <View style={styles.page}>
      <AboveBar present={problem !== null}>{children}</AboveBar>
      {problem && (
        <View style={[styles.place, { paddingBottom: bottom + space.sm }]}>
          <Banner tone="danger" {...problem} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  place: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, padding: space.sm },
}));
