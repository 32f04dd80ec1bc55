import { z } from 'zod/v3';
import { Refusal } from '../rules/errors';
import { idSchema } from '../rules/records/fields';
import { remembered } from '../rules/remembered';
import type { Sitting } from '../rules/sitting';
import { instantSchema, nowInstant } from '../rules/time';
import { checkSize, type RawFile } from '../rules/transfer/archive';
import type { DateOrder } from '../rules/transfer/dates';
import type { Incoming } from '../rules/transfer/incoming';
import { KINDS, type AnyRecord, type Kind, type Lists } from '../rules/transfer/lists';
import { idsMadeBy, planMerge, writesOf } from '../rules/transfer/merge';
import { inBatches, shareOut, type Pace } from '../rules/transfer/pace';
import { readFile } from '../rules/transfer/readFile';
import { placeMoods, type MoodAnswers } from '../rules/transfer/sources/daylio';
import { writeExport } from '../rules/transfer/writeExport';
import type { Core } from './core';
import type { Exercises } from './exercises';
import { adoptLists, readLists } from './records';
import { KEY_PREFIX } from './storage/chunks';
import type { SaveOutcome } from './storage/writer';

const LONGEST_STRETCH_MS = 80;
const RECORDS_AT_ONCE = 2000;

const importedSchema = z.object({ id: idSchema, updatedAt: instantSchema });

/** What the user answered on the preview. */
export interface Answers {
  moods: MoodAnswers;
  takeProfile: boolean;
  bringBackErased: boolean;
}

export const NO_ANSWERS: Answers = { moods: new Map(), takeProfile: false, bringBackErased: false };

type OnProgress = (share: number) => void;

function createPace(onProgress: OnProgress): Pace {
  let lastTurn = Date.now();
  return (share) => {
    if (Date.now() - lastTurn < LONGEST_STRETCH_MS) return undefined;
    lastTurn = Date.now();
    onProgress(share);
    return new Promise((resolve) => setTimeout(resolve));
  };
}

function stopUnlessSaved(outcome: SaveOutcome) {
  if (outcome === 'saved') return;
  throw new Refusal(
    'Storage may be full, so the import has stopped. Free some space, then import this file again to finish.',
  );
}

type Needs = Core & { exercises: Exercises };

function createTransfer({ services, database, records, calendar, activity, exercises }: Needs) {
  const imported = database.collection({
    name: 'imported',
    schema: importedSchema,
    keyOf: ({ id }) => id,
  });

  async function importedIds() {
    await imported.loadAll();
    const { all } = imported.getState();
    return all().map(({ id }) => id);
  }

  // Sittings first: one that moves into the journal meanwhile is then seen twice, and never missed.
  const readAll = async (): Promise<Lists> => ({
    sittings: exercises.sittings.getState().all(),
    ...(await readLists(records)),
  });

  const store = (kind: Kind, batch: AnyRecord[]) =>
    kind === 'sittings'
      ? exercises.adopt(batch as Sitting[])
      : adoptLists(records, { [kind]: batch });

  const plan = async (incoming: Incoming) =>
    planMerge(await readAll(), incoming, new Set(await importedIds()));

  // Only the user's records: a damaged chunk of the plan or the sign-in stays on the device.
  const damagedRecords = () =>
    Object.fromEntries(
      Object.entries(database.health.getState().damaged).filter(([key]) =>
        ['profile', ...KINDS].some((name) => key.startsWith(`${KEY_PREFIX}${name}/`)),
      ),
    );

  return {
    async makeExport(onProgress: OnProgress) {
      const lists = await readAll();
      const extras = { imported: await importedIds(), damaged: damagedRecords() };
      const bytes = await writeExport(lists, extras, createPace(onProgress));
      activity.log('data_exported');
      return { name: `hodie-${calendar.getState().today}.zip`, bytes };
    },

    /** Null when the user chooses nothing. */
    async pickFile(): Promise<RawFile | null> {
      const picked = await services.files.pick();
      if (!picked) return null;
      try {
        checkSize(picked.name, picked.size);
        return { name: picked.name, bytes: await picked.read() };
      } finally {
        picked.discard();
      }
    },

    /** Reads a file and sets it against all history. Changes nothing. */
    async preview(file: RawFile, onProgress: OnProgress, dateOrder?: DateOrder) {
      const pace = createPace(onProgress);
      const incoming = await readFile(file, { now: new Date(), pace, dateOrder });
      return { fileName: file.name, incoming, merge: await plan(incoming) };
    },

    /** Stores a previewed file, and tells how many of each kind that took. */
    async apply(incoming: Incoming, answers: Answers, onProgress: OnProgress) {
      // What an earlier try left only in memory must not pass for stored.
      if (database.writeStatus.getState().failure) stopUnlessSaved('pending');
      // Planned anew, since records can change while the preview is open.
      const merge = await plan(placeMoods(incoming, answers.moods));
      const batches = writesOf(merge, answers.bringBackErased).flatMap((write) =>
        inBatches(write.records, RECORDS_AT_ONCE).map((batch) => ({ kind: write.kind, batch })),
      );
      const counts: Partial<Record<Kind, number>> = {};
      const steps = shareOut(batches, createPace(onProgress), ({ batch }) => batch.length);
      for (const [{ kind, batch }, pace] of steps) {
        stopUnlessSaved(await store(kind, batch));
        counts[kind] = (counts[kind] ?? 0) + batch.length;
        await pace(1);
      }

      const updatedAt = nowInstant();
      const made = idsMadeBy(incoming, merge).filter((id) => !imported.getState().get(id));
      stopUnlessSaved(await imported.adopt([...new Set(made)].map((id) => ({ id, updatedAt }))));

      const { profiles } = merge;
      const tookProfile = profiles !== null && (answers.takeProfile || !profiles.here);
      if (tookProfile) stopUnlessSaved(await records.profile.adopt([profiles.inFile]));
      activity.log('data_imported');
      return { counts, tookProfile };
    },
  };
}

type Transfer = ReturnType<typeof createTransfer>;

export type Preview = Awaited<ReturnType<Transfer['preview']>>;
export type Applied = Awaited<ReturnType<Transfer['apply']>>;

const opened = new WeakMap<Core['database'], Transfer>();

/** Made on first use and not with the other stores, which keeps the CSV and ZIP libraries out of start-up. */
export function transferOf(stores: Needs): Transfer {
  return remembered(opened, stores.database, () => createTransfer(stores));
}
