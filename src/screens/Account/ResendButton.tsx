import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { space } from '../../theme/tokens';

const PAUSE_SECONDS = 30;

/** Counts down from when it is mounted. */
export function ResendButton({ onPress }: { onPress(): void }) {
  const [left, setLeft] = useState(PAUSE_SECONDS);

  useEffect(() => {
    // By the clock, since timers stand still while the user is in their mail app.
    const endsAt = Date.now() + PAUSE_SECONDS * 1000;
    const timer = setInterval(
      () => setLeft(Math.max(0, Math.round((endsAt - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  if (left === 0) return <Button label="Send a new code" kind="text" onPress={onPress} />;
  return (
    <Text color="muted" centered style={styles.countdown}>
      Send a new code in {left} s
    </Text>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: space.md } });
