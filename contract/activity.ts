import { z } from 'zod/v3';

export const ACTIVITY_LOG_LIMIT = 200;
export const CRASH_FRAME_LIMIT = 12;

export const ACTIVITY_EVENTS = [
  'app_opened',
  'onboarding_finished',
  'entry_saved',
  'entry_deleted',
  'habit_added',
  'habit_checked',
  'goal_achieved',
  'task_done',
  'quote_saved',
  'practice_finished',
  'chapter_opened',
  'chat_sent',
  'chat_failed',
  'signed_in',
  'signed_out',
  'feedback_sent',
  'purchase_finished',
  'purchase_failed',
  'store_unreachable',
  'server_unreachable',
  'data_exported',
  'data_imported',
  'content_refreshed',
  'write_failed',
] as const;

export const ERROR_TYPES = [
  'Error',
  'TypeError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'URIError',
  'Other',
] as const;

const position = z.number().int().nonnegative();

/** Only closed lists and numbers, so nothing that the user wrote can reach the log. */
export const activityEntrySchema = z.discriminatedUnion('kind', [
  z.strictObject({
    kind: z.literal('event'),
    at: z.string().datetime(),
    name: z.enum(ACTIVITY_EVENTS),
  }),
  z.strictObject({
    kind: z.literal('crash'),
    at: z.string().datetime(),
    errorType: z.enum(ERROR_TYPES),
    frames: z.array(z.strictObject({ line: position, column: position })).max(CRASH_FRAME_LIMIT),
  }),
]);

export type ActivityEntry = z.infer<typeof activityEntrySchema>;
export type ActivityEvent = (typeof ACTIVITY_EVENTS)[number];
