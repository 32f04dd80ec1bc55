import { useEffect, useState } from 'react';
import { Button } from '../../components/ui/Button';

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

  return (
    <Button
      label={left > 0 ? `Send a new code in ${left} s` : 'Send a new code'}
      kind="text"
      disabled={left > 0}
      onPress={onPress}
    />
  );
}
