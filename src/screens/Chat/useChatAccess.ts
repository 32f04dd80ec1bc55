import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { FREE_CHATS_PER_DAY } from '../../../contract/api';
import { useStores } from '../../contexts/stores';
import { usePlan } from '../../hooks/usePlan';
import { useSelect } from '../../hooks/useSelect';
import { useToday } from '../../hooks/useToday';
import { ONLY } from '../../stores/storage/database';

const RECHECK_MS = 5000;

/** Looks for the server on arrival, and again for as long as it is away. */
function useServerWatch(wanted: boolean) {
  const { connection } = useStores().account;
  useFocusEffect(
    useCallback(() => {
      if (!wanted) return;
      void connection.check();
      const timer = setInterval(
        () => connection.getState().reachable || connection.check(),
        RECHECK_MS,
      );
      return () => clearInterval(timer);
    }, [wanted, connection]),
  );
}

/** What stands between the user and the companion, if anything. */
export function useChatAccess() {
  const { account, chat, services } = useStores();
  const { status, email } = useSelect(account);
  const { online, reachable } = useSelect(account.connection);
  const allowance = useSelect(chat.allowance, (view) => view.get(ONLY));
  const today = useToday();
  const { paid } = usePlan();
  const setUp = services.api !== null;
  // Before a sign-in nothing is sent, not even this.
  const watched = setUp && online && status === 'signedIn';
  useServerWatch(watched);

  const counted = allowance?.day === today && allowance.email === email;
  return {
    setUp,
    status,
    consented: useSelect(chat.consent, (view) => view.get(ONLY) !== undefined),
    connected: watched ? reachable : online,
    /** Null where there is no limit. */
    remaining: paid ? null : counted ? allowance.remaining : FREE_CHATS_PER_DAY,
  };
}

export type ChatAccess = ReturnType<typeof useChatAccess>;
