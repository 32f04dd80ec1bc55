import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds the screen while there is something to lose. Spread `dialog` onto a `ConfirmDialog`. */
export function useLeaveGuard(somethingToLose: boolean) {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(somethingToLose, ({ data }) =>
    released.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    /** Call before leaving on purpose, as after a save. */
    release() {
      released.current = true;
    },
    dialog: {
      visible: held !== null,
      onCancel: () => setHeld(null),
      onConfirm() {
        setHeld(null);
        if (held) navigation.dispatch(held);
      },
    },
  };
}
