import * as z from 'zod/mini';

export const contentIdSchema = z.string().check(z.regex(/^[a-z0-9][a-z0-9.-]{0,79}$/i));

export const wording = z.string().check(z.minLength(1));

/** What every piece of content has. */
export const itemFields = { id: contentIdSchema, premium: z.boolean() };
