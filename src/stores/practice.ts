import { dayOf } from '../rules/days';
import type { PracticeLog } from '../rules/records/practice';
import type { Core } from './core';
import type { Subscription } from './subscription';

type Finished = Pick<PracticeLog, 'id' | 'kind' | 'refId' | 'title' | 'seconds'> &
  Partial<PracticeLog>;

export function createPractice({ records, activity }: Core, _subscription: Subscription) {
  return {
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
  };
}

export type Practice = ReturnType<typeof createPractice>;
