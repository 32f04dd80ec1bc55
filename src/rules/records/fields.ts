import { z } from 'zod/v3';
import { isWithin } from '../../../contract/length';

export const idSchema = z.string().min(1).max(100);

/** Text that must be filled in. `what` completes "Enter …", as in "a name". */
export const requiredText = (what: string, limit: number) =>
  z
    .string()
    .trim()
    .min(1, `Enter ${what}.`)
    .refine(isWithin(limit), `Use ${limit} characters or fewer.`);
