import { z } from 'zod/v3';
import { patternSchema, type BreathPattern } from '../../contract/content/pattern';
import { requiredText } from './records/fields';

const NAME_LIMIT = 40;

// An empty field counts as 0, which leaves a hold out.
const typedNumber = z
  .string()
  .transform((typed) => typed.normalize('NFKC').trim())
  .pipe(z.string().regex(/^\d*$/, 'Enter a whole number.'))
  .transform(Number);

const { goal, inhale, hold1, exhale, hold2, cycles } = patternSchema.shape;

export const typedRhythmSchema = z.object({
  inhale: typedNumber.pipe(inhale),
  hold1: typedNumber.pipe(hold1),
  exhale: typedNumber.pipe(exhale),
  hold2: typedNumber.pipe(hold2),
  cycles: typedNumber.pipe(cycles),
});

export const patternFormSchema = typedRhythmSchema.extend({
  name: requiredText('a name', NAME_LIMIT),
  goal,
});

type PatternFields = Omit<BreathPattern, 'id' | 'premium'>;

const BLANK: PatternFields = {
  name: '',
  goal: 'stress',
  inhale: 4,
  hold1: 2,
  exhale: 6,
  hold2: 0,
  cycles: 10,
};

export const patternFormValues = (pattern = BLANK) => ({
  name: pattern.name,
  goal: pattern.goal,
  inhale: String(pattern.inhale),
  hold1: String(pattern.hold1),
  exhale: String(pattern.exhale),
  hold2: String(pattern.hold2),
  cycles: String(pattern.cycles),
});
