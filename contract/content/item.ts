import { z } from 'zod/v3';

export const contentIdSchema = z.string().regex(/^[a-z0-9][a-z0-9.-]{0,79}$/i);

export const wording = z.string().min(1);

/** What every piece of content has. */
export const itemFields = { id: contentIdSchema, premium: z.boolean() };
