import { PACK_FORMAT, packSchema, type Pack } from '../../contract/content/pack';
import { Refusal } from './errors';
import { formatCount } from './format';
import { parseJson } from './json';

const NOUNS = {
  quotes: 'quote',
  prompts: 'prompt',
  exercises: 'exercise',
  patterns: 'breathing pattern',
  books: 'book',
  scenes: 'scene',
};

export type ContentKind = keyof typeof NOUNS;

export class UnusablePack extends Refusal {
  constructor() {
    super("The new content couldn't be used, so nothing has changed. Try again later.");
  }
}

export function parsePack(text: string): Pack {
  const given = parseJson(text) as { format?: unknown } | null | undefined;
  const { data: pack } = packSchema.safeParse(given);
  if (pack) return pack;
  throw Number(given?.format) > PACK_FORMAT
    ? new Refusal('The new content needs a newer version of Hodie.')
    : new UnusablePack();
}

export const storedPackName = (version: number) => `pack-${version}.json`;

/** Media is stored under its hash, so a new pack can't overwrite a file that the old one plays. */
export const mediaOf = (pack: Pack) =>
  Object.entries(pack.files).map(([path, file]) => ({
    ...file,
    path,
    storedName: file.sha256 + path.slice(path.lastIndexOf('.')),
  }));

/** "2 quotes, 1 book", or nothing for no content. */
export const describeContent = (content: Record<ContentKind, readonly unknown[]>) =>
  (Object.keys(NOUNS) as ContentKind[])
    .filter((kind) => content[kind].length > 0)
    .map((kind) => formatCount(content[kind].length, NOUNS[kind]))
    .join(', ');
