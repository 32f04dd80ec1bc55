import { createHash } from 'node:crypto';
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod/v3';
import { PACK_FILE, PACK_LIMITS, packSchema } from '../../contract/content/pack';
import { filesOf, sceneSchema } from '../../contract/content/scene';

const draftSchema = z.object({ scenes: z.array(sceneSchema).default([]) });

export const describeFile = (content: Uint8Array) => ({
  bytes: content.length,
  sha256: createHash('sha256').update(content).digest('hex'),
});

/** Fills in the `files` of a folder's pack. Throws, having written nothing, unless it is then valid. */
export function sealPack(folder: string) {
  const file = join(folder, PACK_FILE);
  const draft: object = JSON.parse(readFileSync(file, 'utf8'));
  const names = draftSchema.parse(draft).scenes.flatMap(filesOf);
  const files = Object.fromEntries(
    names.map((name) => [name, describeFile(readFileSync(join(folder, name)))]),
  );
  const pack = packSchema.parse({ ...draft, files });
  const text = `${JSON.stringify({ ...draft, files }, null, 2)}\n`;
  if (Buffer.byteLength(text) > PACK_LIMITS.packBytes)
    throw new Error(`${PACK_FILE} is over ${PACK_LIMITS.packBytes} bytes.`);
  writeFileSync(`${file}.part`, text);
  renameSync(`${file}.part`, file);
  return pack;
}
