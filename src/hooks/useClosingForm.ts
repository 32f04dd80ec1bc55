import type { z } from 'zod/v3';
import { useForm } from './useForm';
import { useGoBack } from './useGoBack';
import { useLeaveGuard } from './useLeaveGuard';

/** A form that closes its screen once saved, and asks before anything typed is lost. */
export function useClosingForm<Values extends object, Valid>(
  schema: z.ZodType<Valid, z.ZodTypeDef, unknown>,
  initial: Values,
  save: (valid: Valid) => Promise<unknown>,
) {
  const goBack = useGoBack();
  const form = useForm(schema, initial, (valid) => save(valid).then(close));
  const guard = useLeaveGuard(form.changed);

  function close(): void {
    guard.release();
    goBack();
  }

  return { ...form, close, dialog: guard.dialog };
}
