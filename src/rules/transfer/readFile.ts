import { Refusal } from '../errors';
import { unpack, type RawFile } from './archive';
import type { Incoming, Reading } from './incoming';
import { splitLongEntries } from './longEntries';
import { stretch } from './pace';
import { readDaylio } from './sources/daylio';
import { readDayOne } from './sources/dayOne';
import { readExport, readLooseTables } from './sources/hodie';
import { readLoop } from './sources/loop';

// Loose tables come last, since Loop also has a habits.csv.
const SOURCES = [readExport, readDayOne, readLoop, readDaylio, readLooseTables];

/** Recognises a file and reads it whole, or refuses it with the place and the cause. */
export async function readFile(file: RawFile, reading: Reading): Promise<Incoming> {
  if (file.bytes.length === 0) throw new Refusal(`${file.name} is empty. Export it again.`);
  const files = await unpack(file, stretch(reading.pace, 0, 0.3));
  for (const read of SOURCES) {
    const incoming = await read(files, { ...reading, pace: stretch(reading.pace, 0.3, 1) });
    if (incoming) return splitLongEntries(incoming);
  }
  throw new Refusal(
    `${file.name} isn't a file that Hodie recognises. Choose a Hodie export, a JSON export from Day One, or a CSV export from Daylio or Loop.`,
  );
}
