import { KINDS } from '../src/rules/transfer/lists';
import { writeExport } from '../src/rules/transfer/writeExport';

const NONE = Object.fromEntries(['profile', ...KINDS].map((kind) => [kind, []]));

/** The export of a device that holds just these records. */
export const exportOf = async (records, pace = () => undefined) => ({
  name: 'hodie-2025-06-01.zip',
  bytes: await writeExport({ ...NONE, ...records }, { imported: [], damaged: {} }, pace),
});
