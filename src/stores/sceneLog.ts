import { dayOf } from '../rules/days';
import { SHORTEST_LOGGED_SECONDS } from '../rules/listening';
import type { PracticeLog } from '../rules/records/practice';
import type { Stores } from '.';
import type { Unstamped } from './storage/collection';

/** The most that is lost if the app is killed. */
const DRAFT_EVERY_SECONDS = 15;

/** One PracticeLog, kept as a draft while it grows. If the app is killed, the next start files it. */
export function createSceneLog(
  { services, records, practice, activity }: Stores,
  scene: { id: string; title: string },
) {
  const id = services.newId();
  let log: Unstamped<PracticeLog> | undefined;
  let draftedSeconds = 0;

  function saveDraft() {
    if (!log || log.seconds === draftedSeconds) return;
    draftedSeconds = log.seconds;
    records.practice.saveDraft(log).catch(activity.report);
  }

  return {
    saveDraft,

    /** The log is dated by its last second of play, however long the screen then stays open. */
    reach(seconds: number) {
      if (seconds < SHORTEST_LOGGED_SECONDS || seconds === log?.seconds) return;
      const now = new Date();
      log = {
        id,
        seconds,
        kind: 'moment',
        refId: scene.id,
        title: scene.title,
        entryId: null,
        day: dayOf(now),
        completedAt: now.toISOString(),
      };
      if (seconds - draftedSeconds >= DRAFT_EVERY_SECONDS) saveDraft();
    },

    finish(onSaved: (seconds: number) => void) {
      if (!log) return;
      const { seconds } = log;
      practice.log(log).then((outcome) => outcome === 'saved' && onSaved(seconds), activity.report);
    },
  };
}
