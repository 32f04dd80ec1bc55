import type { z } from 'zod/v3';
import { Refusal } from '../errors';
import { formatCount } from '../format';
import type { TextFile } from './archive';
import type { DateOrder } from './dates';
import type { Lists } from './lists';
import type { Pace } from './pace';

export interface UnknownMood {
  name: string;
  entryIds: string[];
}

/** What a file holds, read and checked. */
export interface Incoming {
  source: 'Hodie' | 'Day One' | 'Daylio' | 'Loop';
  lists: Partial<Lists>;
  /** Sentences on what changes on the way in, or can't come along. */
  notes: string[];
  unknownMoods?: UnknownMood[];
  /** The ids that imports had made on the device that wrote the file. */
  imported?: readonly string[];
}

export interface Reading {
  now: Date;
  pace: Pace;
  /** The user's answer, for files that don't settle it themselves. */
  dateOrder?: DateOrder;
}

/** Null when the files are another app's. */
export type Source = (files: TextFile[], reading: Reading) => Promise<Incoming | null>;

/** A note about so many things, or no note when there are none. */
export const noteOn = (
  count: number,
  noun: [one: string, many?: string],
  say: (things: string) => string,
) => (count > 0 ? [say(formatCount(count, ...noun))] : []);

function causeOf(issue: z.ZodIssue) {
  const field = issue.path.join('.') || 'it';
  const isAbsent = issue.code === 'invalid_type' && ['null', 'undefined'].includes(issue.received);
  const isEmpty = issue.code === 'too_small' && issue.type === 'string';
  if (isAbsent || isEmpty) return `${field} is missing`;
  if (issue.code === 'invalid_enum_value')
    return `${field} isn't one of ${issue.options.join(', ')}`;
  return `${field} isn't valid. ${issue.message.replace(/\.$/, '')}`;
}

/** The value, or a refusal that names its place, the field and the cause. */
export function validated<T>(
  schema: z.ZodType<T, z.ZodTypeDef, unknown>,
  value: unknown,
  place: () => string,
): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [firstCause] = result.error.issues.map(causeOf);
  throw new Refusal(`${place()}: ${firstCause}.`);
}
