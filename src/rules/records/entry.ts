import { z } from 'zod/v3';
import { dayOf, daySchema } from '../days';
import { instantSchema } from '../time';
import { idSchema } from './fields';

export const ENTRY_BODY_LIMIT = 20_000;
export const ENTRY_TYPES = ['free', 'prompt', 'exercise'] as const;
export const MOODS = [1, 2, 3, 4, 5] as const;

export type Mood = (typeof MOODS)[number];

export const MOOD_NAMES: Record<Mood, string> = {
  1: 'Heavy',
  2: 'Low',
  3: 'Steady',
  4: 'Good',
  5: 'Bright',
};

export const entrySchema = z.object({
  id: idSchema,
  type: z.enum(ENTRY_TYPES),
  promptId: z.nullable(idSchema),
  // The question as it was asked, since new content may reword it.
  promptText: z.nullable(z.string()),
  exerciseId: z.nullable(idSchema),
  title: z.nullable(z.string()),
  body: z.string().max(ENTRY_BODY_LIMIT),
  mood: z.nullable(
    z.number().refine((mood): mood is Mood => mood in MOOD_NAMES, 'A mood runs from 1 to 5.'),
  ),
  tags: z.array(z.string()),
  day: daySchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: z.nullable(instantSchema),
});

export type Entry = z.infer<typeof entrySchema>;

/** Not in Recently deleted. */
export const isKept = (entry: Entry) => entry.deletedAt === null;

export const newEntry = (fields: Pick<Entry, 'id'> & Partial<Entry>, now = new Date()): Entry => ({
  type: 'free',
  promptId: null,
  promptText: null,
  exerciseId: null,
  title: null,
  body: '',
  mood: null,
  tags: [],
  day: dayOf(now),
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
  deletedAt: null,
  ...fields,
});
