import * as z from 'zod/mini';
import { formatNumber } from '../format';

export const idSchema = z.string().check(z.minLength(1), z.maxLength(100));

/** Text that must be filled in. `what` completes "Enter …", as in "a name". */
export const requiredText = (what: string, limit: number) =>
  z
    .string()
    .check(
      z.trim(),
      z.minLength(1, `Enter ${what}.`),
      z.maxLength(limit, { error: () => `Use ${formatNumber(limit)} characters or fewer.` }),
    );
