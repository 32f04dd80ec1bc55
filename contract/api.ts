import { z } from 'zod/v3';
import { ACTIVITY_LOG_LIMIT, activityEntrySchema } from './activity';
import { isWithin } from './length';

const EMAIL_LENGTH_LIMIT = 254;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CHAT_HISTORY_LIMIT = 20;
export const CHAT_TEXT_LIMIT = 4000;
export const FREE_CHATS_PER_DAY = 10;
export const FEEDBACK_TEXT_LIMIT = 2000;
export const FEEDBACK_PER_DAY = 20;

const ERROR_CODES = [
  'invalid_request',
  'unknown_time_zone',
  'unauthorized',
  'invalid_code',
  'not_found',
  'too_large',
  'too_many_codes',
  'too_much_feedback',
  'daily_limit',
  'internal',
  'model_failed',
  'mail_failed',
  'unavailable',
  'model_late',
] as const;

const textUpTo = (limit: number) =>
  z
    .string()
    .regex(/\S/, 'Must not be blank')
    .refine(isWithin(limit), `Must be at most ${limit} characters`);

/** Checks the length first, so that a huge list is refused without a look at each item. */
const listOf = <Item extends z.ZodTypeAny>(item: Item, min: number, max: number) =>
  z.array(z.any()).min(min).max(max).pipe(z.array(item));

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(EMAIL_LENGTH_LIMIT)
  .pipe(z.string().email());

export const codeSchema = z.string().trim().length(CODE_LENGTH).regex(/^\d*$/, 'Must be digits');

export const requestCodeBodySchema = z.object({ email: emailSchema });

export const verifyBodySchema = z.object({ email: emailSchema, code: codeSchema });

export const verifyAnswerSchema = z.object({ token: z.string().min(1) });

const chatTurnSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: textUpTo(CHAT_TEXT_LIMIT),
});

export const chatBodySchema = z.object({
  /** Of the new message, which is the last of `messages`. A retry sends the same id. */
  id: z.string().uuid(),
  messages: listOf(chatTurnSchema, 1, CHAT_HISTORY_LIMIT),
  /** An IANA name, such as Europe/Rome. */
  timeZone: textUpTo(64),
});

export const chatAnswerSchema = z.object({
  reply: textUpTo(CHAT_TEXT_LIMIT),
  /** The model saw a risk, so the app shows the crisis card even if its own rule did not. */
  atRisk: z.literal(true).optional(),
  /** Free messages left today; null on a paid plan, which has no limit. */
  remaining: z.nullable(z.number().int().nonnegative()),
});

export const feedbackBodySchema = z.object({
  id: z.string().uuid(),
  text: textUpTo(FEEDBACK_TEXT_LIMIT),
  rating: z.nullable(z.number().int().min(1).max(5)),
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
