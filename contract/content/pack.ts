import { z } from 'zod/v3';
import { bookSchema } from './book';
import { exerciseSchema } from './exercise';
import { patternSchema } from './pattern';
import { promptSchema } from './prompt';
import { quoteSchema } from './quote';
import { filesOf, sceneSchema } from './scene';

export const PACK_FORMAT = 1;
export const PACK_FILE = 'pack.json';

export const PACK_LIMITS = {
  packBytes: 3_000_000,
  fileBytes: 25_000_000,
  allFilesBytes: 150_000_000,
  itemsOfAKind: 1000,
  itemCharacters: 10_000,
};

// Such items are copied into the user's records, where a huge value could not be read back.
const small = <Item>(item: z.ZodType<Item>) =>
  item.refine(
    (given) => JSON.stringify(given).length <= PACK_LIMITS.itemCharacters,
    `Use ${PACK_LIMITS.itemCharacters} characters or fewer.`,
  );

const listOf = <Item extends { id: string }>(item: z.ZodType<Item>) =>
  z
    .array(item)
    .max(PACK_LIMITS.itemsOfAKind)
    .refine(
      (items) => new Set(items.map(({ id }) => id)).size === items.length,
      'Each item needs an id of its own.',
    )
    .default([]);

const fileSchema = z.object({
  bytes: z.number().int().positive().max(PACK_LIMITS.fileBytes),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export const packSchema = z
  .strictObject({
    format: z.literal(PACK_FORMAT),
    version: z.number().int().positive().safe(),
    quotes: listOf(small(quoteSchema)),
    prompts: listOf(small(promptSchema)),
    exercises: listOf(
      small(exerciseSchema).refine(
        ({ id }) => id !== 'morning' && id !== 'evening',
        'That id belongs to a routine.',
      ),
    ),
    patterns: listOf(small(patternSchema)),
    books: listOf(bookSchema),
    scenes: listOf(small(sceneSchema)),
    files: z
      .record(fileSchema)
      .refine(
        (files) =>
          Object.values(files).reduce((sum, { bytes }) => sum + bytes, 0) <=
          PACK_LIMITS.allFilesBytes,
        `Use ${PACK_LIMITS.allFilesBytes} bytes or fewer in all.`,
      )
      .default({}),
  })
  .refine(
    ({ scenes, files }) => {
      const named = new Set(scenes.flatMap(filesOf));
      const listed = Object.keys(files);
      return listed.length === named.size && listed.every((name) => named.has(name));
    },
    { path: ['files'], message: 'List the files that the scenes name, and no others.' },
  );

export type Pack = z.infer<typeof packSchema>;
export type PackFile = z.infer<typeof fileSchema>;
