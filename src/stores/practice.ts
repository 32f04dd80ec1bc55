import { z } from 'zod/v3';
import type { BreathPattern } from '../../contract/content/pattern';
import { dayOf } from '../rules/days';
import { Refusal } from '../rules/errors';
import type { PracticeLog } from '../rules/records/practice';
import { instantSchema } from '../rules/time';
import type { Core } from './core';
import type { Subscription } from './subscription';

type Finished = Pick<PracticeLog, 'id' | 'kind' | 'refId' | 'title' | 'seconds'> &
  Partial<PracticeLog>;

const tonesSchema = z.object({ muted: z.boolean(), updatedAt: instantSchema });

export function createPractice({ database, records, activity }: Core, subscription: Subscription) {
  return {
    /** Apart from the Sounds setting, so that a scene can play without the tones. */
    tones: database.single('breathTones', tonesSchema),

    /** The id is made when the practice starts, so logging it twice leaves one record. */
    log(finished: Finished) {
      const now = new Date();
      activity.log('practice_finished');
      return records.practice.put({
        entryId: null,
        day: dayOf(now),
        completedAt: now.toISOString(),
        ...finished,
      });
    },

    /** Only making a pattern needs the plan. One that is made stays the user's to use and change. */
    async savePattern(pattern: Omit<BreathPattern, 'premium'>) {
      const isNew = !records.patterns.getState().get(pattern.id);
      if (isNew && !subscription.allows({ to: 'makePattern' }))
        throw new Refusal('Making your own patterns is part of Hodie Plus.');
      return records.patterns.put({ ...pattern, premium: false });
    },
  };
}

export type Practice = ReturnType<typeof createPractice>;
