import { z } from 'zod/v3';
import { exerciseStepSchema, type Exercise } from '../../contract/content/exercise';
import { passageSchema } from '../../contract/content/quote';
import { dayOf, daySchema } from './days';
import { entrySchema } from './records/entry';
import { idSchema } from './records/fields';
import { instantSchema } from './time';

export const SIDES = ['mine', 'notMine'] as const;

export const SIDE_NAMES = { mine: 'In my control', notMine: 'Not in my control' };

const itemSchema = z.object({
  id: idSchema,
  text: z.string(),
  side: z.optional(z.enum(SIDES)),
  // The title of the task that was made of it.
  task: z.optional(z.string()),
});

const stepSchema = exerciseStepSchema.extend({
  kind: z.enum(['text', 'list', 'sort', 'intro', 'quote', 'breath', 'recall', 'mood', 'habits']),
  passage: passageSchema.nullish(),
  // The answer, or in a list the item still being typed. An intro shows it to be read.
  text: z.string(),
  items: z.array(itemSchema),
});

/** One pass through an exercise or a routine. It keeps its questions, which new content may reword. */
export const sittingSchema = z
  .object({
    // Also the id of the entry that it becomes.
    id: idSchema,
    logId: idSchema,
    exerciseId: idSchema,
    title: z.string(),
    steps: z.array(stepSchema),
    at: z.number().int().nonnegative(),
    mood: entrySchema.shape.mood,
    day: daySchema,
    activeMs: z.number().nonnegative(),
    finishedAt: z.nullable(instantSchema),
    updatedAt: instantSchema,
  })
  .refine(({ at, steps }) => at < steps.length, 'It is past its last step.');

export type Item = z.infer<typeof itemSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Sitting = z.infer<typeof sittingSchema>;

/** What a sitting follows. */
export interface Guide {
  id: string;
  title: string;
  steps: readonly (Pick<Step, 'kind' | 'prompt'> & Partial<Step>)[];
}

const SORT_STEP = {
  kind: 'sort',
  prompt: 'Which of these are up to you?',
  hint: 'Your own choices are. Results, the past and other people are not.',
} as const;

export const guideFor = ({ id, title, why, source, passage, steps }: Exercise): Guide => ({
  id,
  title,
  steps: [
    { kind: 'intro', prompt: title, text: why, hint: source, passage },
    ...steps.flatMap((step) => (step.kind === 'list' && step.sorted ? [step, SORT_STEP] : [step])),
  ],
});

export const newSitting = (guide: Guide, newId: () => string, now = new Date()): Sitting => ({
  id: newId(),
  logId: newId(),
  exerciseId: guide.id,
  title: guide.title,
  steps: guide.steps.map((step) => ({ text: '', items: [], ...step })),
  at: 0,
  mood: null,
  day: dayOf(now),
  activeMs: 0,
  finishedAt: null,
  updatedAt: now.toISOString(),
});

export const isWritten = ({ kind }: Step) => kind === 'text' || kind === 'list';

export const isAnswered = (step: Step) =>
  isWritten(step) && (step.text.trim() !== '' || step.items.length > 0);

export const hasAnswers = (sitting: Sitting) =>
  sitting.mood !== null || sitting.steps.some(isAnswered);

export const withAnswer = (sitting: Sitting, at: number, answer: Partial<Step>) => ({
  steps: sitting.steps.map((step, index) => (index === at ? { ...step, ...answer } : step)),
});

/** A list with what was being typed as its last item. */
export const withTypedItem = (step: Step, newId: () => string): Step =>
  step.kind === 'list' && step.text.trim() !== ''
    ? { ...step, text: '', items: [...step.items, { id: newId(), text: step.text.trim() }] }
    : step;

export const movedTo = (sitting: Sitting, at: number, newId: () => string) => ({
  steps: sitting.steps.map((step) => withTypedItem(step, newId)),
  at,
});

/** Which step this is, from 1. An exercise's introduction is not counted. */
export function placeIn({ steps, at }: Sitting) {
  const intros = steps.filter(({ kind }) => kind === 'intro').length;
  return { number: at + 1 - intros, count: steps.length - intros };
}
