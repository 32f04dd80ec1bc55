import { keyOf } from '../src/rules/transfer/lists';
import { readFile } from '../src/rules/transfer/readFile';
import { NO_ANSWERS, transferOf } from '../src/stores/transfer';
import { exercisesOn } from './sittings';
import { openTestCore } from './testCore';

const unheard = () => undefined;

export const read = async (file, dateOrder) =>
  readFile(await file, { now: new Date('2025-06-15T12:00:00'), pace: unheard, dateOrder });

/** Lists in the order of their keys, for comparing. */
export const inOrder = (lists) =>
  Object.fromEntries(
    Object.entries(lists).map(([kind, list]) => [
      kind,
      [...list].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1)),
    ]),
  );

/** A device in memory that can export and import. Takes the options of `openTestCore`. */
export const openDevice = (options) =>
  openTestCore((core) => {
    const exercises = exercisesOn(core);
    const transfer = transferOf({ ...core, exercises });
    const preview = async (file) => transfer.preview(await file, unheard);
    return {
      exercises,
      transfer,
      preview,
      exportAll: () => transfer.makeExport(unheard),
      bringIn: async (file, answers) =>
        transfer.apply((await preview(file)).incoming, { ...NO_ANSWERS, ...answers }, unheard),
    };
  }, options);

export const openWipedDevice = () => openDevice({ values: new Map() });
