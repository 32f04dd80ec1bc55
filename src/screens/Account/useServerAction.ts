import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { ApiError } from '../../services/apiError';

/** An action whose refusal by the server belongs beside a field, where it stays until the next try. */
export function useServerAction() {
  const [problem, setProblem] = useState<string>();
  const action = useAction(async (request: () => Promise<void>) => {
    setProblem(undefined);
    try {
      await request();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setProblem(error.message);
    }
  });
  return { ...action, problem, setProblem };
}
