import { z } from 'zod/v3';
import { CODE_LENGTH, codeSchema, emailSchema } from '../../contract/api';

export const emailFormSchema = z.object({
  email: z
    .string()
    .refine((typed) => emailSchema.safeParse(typed).success, 'Enter a whole email address.')
    .pipe(emailSchema),
});

const CODE_IN_TEXT = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** The code in what was typed or pasted, be it "123 456" or the whole email. */
export function codeIn(typed: string): string {
  const text = typed.normalize('NFKC');
  return CODE_IN_TEXT.exec(text)?.[0] ?? text.replace(/\D/g, '');
}

export const isWholeCode = (code: string) => codeSchema.safeParse(code).success;
