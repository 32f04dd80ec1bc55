import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mark } from '../../components/domain/Mark';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Page } from '../../components/ui/Page';
import { Text } from '../../components/ui/Text';
import { CoveredContext } from '../../contexts/covered';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useSelect } from '../../hooks/useSelect';
import { selectCovered, selectLocked } from '../../stores/appLock';
import { space } from '../../theme/tokens';
import { Concealed } from './Concealed';

/** In the app switcher it is only the mark. Once the app is locked, it also offers the way in. */
function Cover() {
  const { appLock } = useStores();
  const locked = useSelect(appLock, selectLocked);
  const unlock = useAction(appLock.unlock);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Page
        footer={
          locked && (
            <Button label="Unlock" icon="lock-open-outline" size="large" onPress={unlock.run} />
          )
        }
      >
        <Column gap="sm" style={styles.middle}>
          <Mark size={64} />
          {locked && (
            <>
              <Text variant="title" level={1} centered style={styles.title}>
                Hodie is locked
              </Text>
              <Text color="muted" centered>
                Open it as you open your phone.
              </Text>
            </>
          )}
        </Column>
      </Page>
    </View>
  );
}

/** Lies over the whole navigation, so a link opens its screen behind the lock. */
export function LockGate({ children }: { children: ReactNode }) {
  const covered = useSelect(useStores().appLock, selectCovered);
  return (
    <CoveredContext value={covered}>
      <Concealed hidden={covered}>{children}</Concealed>
      {covered && <Cover />}
    </CoveredContext>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: space.lg },
});
