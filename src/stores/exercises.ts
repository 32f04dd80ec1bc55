import { dayOf } from '../rules/days';
import { Refusal } from '../rules/errors';
import { canResume, isRoutineId, sittingToResume } from '../rules/routines';
import { hasAnswers, sittingSchema, type Sitting } from '../rules/sitting';
import { entriesOf } from '../rules/sittingEntry';
import type { Core } from './core';
import type { Practice } from './practice';
import type { SaveOutcome } from './storage/writer';

export function createExercises(
  { services, database, records, calendar, notices, activity }: Core,
  practice: Practice,
) {
  const sittings = database.collection({
    name: 'sittings',
    schema: sittingSchema,
    keyOf: (sitting) => sitting.id,
  });
  const onScreen = new Set<string>();
  const filings = new Map<string, Promise<SaveOutcome>>();

  // What an earlier, killed run already wrote is left alone: the user may have edited it since.
  async function write(sitting: Sitting): Promise<SaveOutcome> {
    const { id, logId, exerciseId, title, day, finishedAt } = sitting;
    await Promise.all([records.entries.loadAll(), records.practice.loadAll()]);
    const missing = entriesOf(sitting).filter((entry) => !records.entries.getState().get(entry.id));
    if (missing.length > 0) activity.log('entry_saved');
    const outcomes = await Promise.all([
      records.entries.put(...missing),
      finishedAt &&
        !records.practice.getState().get(logId) &&
        practice.log({
          id: logId,
          kind: 'exercise',
          refId: exerciseId,
          title,
          entryId: id,
          seconds: Math.ceil(sitting.activeMs / 1000),
          day,
          completedAt: finishedAt,
        }),
    ]);
    // The answers leave their old place only once the new one holds them.
    database
      .settled()
      .then(() => sittings.remove([id]))
      .catch(activity.report);
    return outcomes.includes('pending') ? 'pending' : 'saved';
  }

  /** Moves a sitting into the journal, once. */
  function file(sitting: Sitting) {
    const filing =
      filings.get(sitting.id) ??
      write(sitting).catch((error: unknown) => {
        filings.delete(sitting.id);
        throw error;
      });
    filings.set(sitting.id, filing);
    return filing;
  }

  /** Files what was killed while finishing, and routines whose day is over. */
  async function fileLeftovers() {
    for (const sitting of sittings.getState().all()) {
      if (
        onScreen.has(sitting.id) ||
        filings.has(sitting.id) ||
        canResume(sitting, calendar.getState())
      )
        continue;
      if ((await file(sitting)) === 'saved' && hasAnswers(sitting) && !sitting.finishedAt)
        notices.show(`Your unfinished ${sitting.title.toLowerCase()} is in your journal`);
    }
  }

  const tidy = () => void fileLeftovers().catch(activity.report);

  return {
    sittings,

    toResume: (exerciseId: string) =>
      sittingToResume(sittings.getState().all(), exerciseId, calendar.getState()),

    /** Keeps a sitting from being filed under the user's hands at midnight. Returns its release. */
    hold(id: string) {
      onScreen.add(id);
      return () => {
        onScreen.delete(id);
        tidy();
      };
    },

    async finish(sitting: Sitting) {
      if (!hasAnswers(sitting)) throw new Refusal('Answer at least one question to finish.');
      const now = new Date();
      const day = isRoutineId(sitting.exerciseId) ? sitting.day : dayOf(now);
      const finished = { ...sitting, day, finishedAt: now.toISOString() };
      // Marked first, so that the next start completes whatever a kill cuts short.
      await sittings.put(finished);
      return file(finished);
    },

    /** Takes sittings from a file. They get new ids, since the old ones may yet be finished elsewhere. */
    async adopt(restored: readonly Sitting[]) {
      const outcome = await sittings.adopt(
        restored.map((sitting) => ({ ...sitting, id: services.newId(), logId: services.newId() })),
      );
      await fileLeftovers();
      return outcome;
    },

    watch() {
      tidy();
      return calendar.subscribe(tidy);
    },
  };
}

export type Exercises = ReturnType<typeof createExercises>;
