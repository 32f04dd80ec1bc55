import { useState } from 'react';
import type { z } from 'zod/v3';
import { useAction } from './useAction';

/** Fields checked by a schema. Messages appear at the first submit, and go as they are mended. */
export function useForm<Values extends object, Valid>(
  schema: z.ZodType<Valid, z.ZodTypeDef, unknown>,
  initial: Values,
  onValid: (valid: Valid) => unknown,
) {
  const [first] = useState(initial);
  const [values, setValues] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const result = schema.safeParse(values);

  const { run, busy } = useAction(() => {
    setSubmitted(!result.success);
    return result.success && onValid(result.data);
  });

  return {
    values,
    submit: () => run(),
    busy,
    changed: JSON.stringify(values) !== JSON.stringify(first),
    reset: () => setValues(first),
    /** Spread onto a field component. */
    field: <Name extends keyof Values>(name: Name) => ({
      value: values[name],
      onChange: (value: Values[Name]) => setValues((current) => ({ ...current, [name]: value })),
      error: submitted
        ? result.error?.issues.find(({ path }) => path[0] === name)?.message
        : undefined,
    }),
  };
}
