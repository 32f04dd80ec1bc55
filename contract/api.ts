import * as z from 'zod/mini';

import { ACTIVITY_LOG_LIMIT, activityEntrySchema } from './activity';

export const EMAIL_LENGTH_LIMIT = 254;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CHAT_HISTORY_LIMIT = 20;
export const CHAT_TEXT_LIMIT = 4000;
export const FREE_CHATS_PER_DAY = 10;
export const FEEDBACK_TEXT_LIMIT = 2000;

export const ERROR_CODES = [
  'invalid_request',
  'unknown_time_zone',
  'unauthorized',
  'invalid_code',
  'not_found',
  'too_large',
  'too_many_codes',
  'daily_limit',
  'internal',
  'model_failed',
  'mail_failed',
  'unavailable',
  'model_late',
] as const;

const textUpTo = (limit: number) =>
  z.string().check(z.maxLength(limit), z.regex(/\S/, 'Must not be blank'));

/** Checks the length first, so that a huge list is refused without a look at each item. */
const listOf = <Item extends z.ZodMiniType>(item: Item, min: number, max: number) =>
  z.pipe(z.array(z.any()).check(z.minLength(min), z.maxLength(max)), z.array(item));

export const emailSchema = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.maxLength(EMAIL_LENGTH_LIMIT)),
  z.email(),
);

export const codeSchema = z
  .string()
  .check(z.trim(), z.length(CODE_LENGTH), z.regex(/^\d*$/, 'Must be digits'));

export const requestCodeBodySchema = z.object({ email: emailSchema });

export const verifyBodySchema = z.object({ email: emailSchema, code: codeSchema });

export const verifyAnswerSchema = z.object({ token: z.string().check(z.minLength(1)) });

const chatTurnSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: textUpTo(CHAT_TEXT_LIMIT),
});

export const chatBodySchema = z.object({
  /** Of the new message, which is the last of `messages`. A retry sends the same id. */
  id: z.uuid(),
  messages: listOf(chatTurnSchema, 1, CHAT_HISTORY_LIMIT),
  /** An IANA name, such as Europe/Rome. */
  timeZone: textUpTo(64),
});

export const chatAnswerSchema = z.object({
  reply: textUpTo(CHAT_TEXT_LIMIT),
  /** Free messages left today; null on a paid plan, which has no limit. */
  remaining: z.nullable(z.int().check(z.nonnegative())),
});

export const feedbackBodySchema = z.object({
  id: z.uuid(),
  text: textUpTo(FEEDBACK_TEXT_LIMIT),
  rating: z.nullable(z.int().check(z.minimum(1), z.maximum(5))),
  log: z.optional(listOf(activityEntrySchema, 0, ACTIVITY_LOG_LIMIT)),
});

export const errorAnswerSchema = z.object({
  error: z.object({ code: z.enum(ERROR_CODES), message: z.string() }),
});

export type ErrorCode = (typeof ERROR_CODES)[number];
export type RequestCodeBody = z.infer<typeof requestCodeBodySchema>;
export type VerifyBody = z.infer<typeof verifyBodySchema>;
export type VerifyAnswer = z.infer<typeof verifyAnswerSchema>;
export type ChatTurn = z.infer<typeof chatTurnSchema>;
export type ChatBody = z.infer<typeof chatBodySchema>;
export type ChatAnswer = z.infer<typeof chatAnswerSchema>;
export type FeedbackBody = z.infer<typeof feedbackBodySchema>;
export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
