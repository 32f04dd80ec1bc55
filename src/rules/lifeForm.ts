import { z } from 'zod/v3';
import { addYears, typedDaySchema, type Day } from './days';
import { LIFESPAN, profileSchema } from './records/profile';

const birthDateSchema = (today: Day) =>
  z
    .string()
    .trim()
    .min(1, 'Enter your birth date.')
    .pipe(typedDaySchema)
    .refine((day) => day < today, 'Enter a date in the past.')
    .refine(
      (day) => day >= addYears(today, -LIFESPAN.max),
      `Enter a date within the last ${LIFESPAN.max} years.`,
    );

// An Arabic or Persian number pad types its own digits, whose codes end in their values.
const withPlainDigits = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));

const lifespanSchema = z
  .string()
  .transform((typed) => Number(/^\d+$/.exec(withPlainDigits(typed).trim())))
  .refine(
    (years) => profileSchema.shape.lifespanYears.safeParse(years).success,
    `Enter a whole number from ${LIFESPAN.min} to ${LIFESPAN.max}.`,
  );

/** A birth date and a lifespan as they are typed. */
export const lifeFormSchema = (today: Day) =>
  z.object({ birthDate: birthDateSchema(today), lifespanYears: lifespanSchema });
