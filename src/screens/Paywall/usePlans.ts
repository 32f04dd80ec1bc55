import { useCallback, useEffect, useState } from 'react';
import { useStores } from '../../contexts/stores';
import { messageOf } from '../../rules/errors';
import type { Plan } from '../../services/billing';

/** The store's plans. Both `plans` and `failure` are missing while it is being asked. */
export function usePlans() {
  const { billing } = useStores().services;
  const [answer, setAnswer] = useState<{ plans?: Plan[]; failure?: string }>({});

  const ask = useCallback(() => {
    billing.getPlans().then(
      (plans) =>
        setAnswer(
          plans.length > 0 ? { plans } : { failure: 'The store offers no plans right now.' },
        ),
      (error: unknown) => setAnswer({ failure: messageOf(error) }),
    );
  }, [billing]);

  useEffect(ask, [ask]);

  function retry() {
    setAnswer({});
    ask();
  }

  return { ...answer, retry };
}
