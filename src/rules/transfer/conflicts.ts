import { isKept, type Entry } from '../records/entry';
import { preview } from '../text';
import { derivedId } from './derivedId';

export const COPY_TAG = 'other version';

const EXCERPT_LENGTH = 90;

/** An entry whose text here is not its text in the file. */
export interface Conflict {
  here: Entry;
  inFile: Entry;
  fileWins: boolean;
  /** The text that loses, as an entry of its own. */
  copy: Entry;
}

// A spreadsheet may change the line ends in a text that nobody edited.
const wordsOf = ({ title, body }: Entry) => `${title ?? ''}\0${body}`.replace(/\r\n?/g, '\n');

const readSame = (a: Entry, b: Entry) =>
  (a.title === b.title && a.body === b.body) || wordsOf(a) === wordsOf(b);

/** The conflicts that have no copy yet. `made` holds the ids of all copies ever made. */
export function findConflicts(
  stored: readonly Entry[],
  incoming: readonly Entry[],
  made: ReadonlySet<string>,
): Conflict[] {
  const storedById = new Map(stored.map((entry) => [entry.id, entry]));
  const incomingById = new Map(incoming.map((entry) => [entry.id, entry]));

  function idForCopy(loser: Entry, isOverwritten: boolean) {
    const id = derivedId('copy', loser.id, wordsOf(loser));
    const earlier = storedById.get(id) ?? incomingById.get(id);
    if (!earlier && !made.has(id)) return id;
    // The file keeps its own text, but one that is overwritten here would be gone for good.
    const stillCopied = earlier && isKept(earlier) && readSame(earlier, loser);
    return isOverwritten && !stillCopied ? derivedId('copy', id, loser.updatedAt) : undefined;
  }

  return incoming.flatMap((inFile) => {
    const here = storedById.get(inFile.id);
    if (!here || readSame(here, inFile)) return [];
    const fileWins = inFile.updatedAt > here.updatedAt;
    const [winner, loser] = fileWins ? [inFile, here] : [here, inFile];
    const worthKeeping = isKept(winner) && (loser.title || loser.body);
    const id = worthKeeping && idForCopy(loser, fileWins);
    if (!id) return [];
    const tags = [...new Set([...loser.tags, COPY_TAG])];
    return { here, inFile, fileWins, copy: { ...loser, id, tags } };
  });
}

/** A line of each text, from shortly before the place where they part. */
export function excerptsOf({ here, inFile }: Conflict) {
  const whole = ({ title, body }: Entry) =>
    (title ? `${title}: ${body}` : body).replace(/\s+/g, ' ');
  const [mine, theirs] = [whole(here), whole(inFile)];
  let shared = 0;
  while (shared < mine.length && mine[shared] === theirs[shared]) shared++;
  const from = mine.lastIndexOf(' ', shared - EXCERPT_LENGTH / 3) + 1;
  const excerpt = (text: string) =>
    (from > 0 ? '…' : '') + preview(text.slice(from), EXCERPT_LENGTH);
  return { here: excerpt(mine), inFile: excerpt(theirs) };
}
