import express, { Router } from 'express';
import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { PACK_FILE, PACK_LIMITS, packSchema, type Pack } from '../../contract/content/pack';
import { ApiError } from './http/apiError';

async function readPack(file: string, size: number) {
  if (size > PACK_LIMITS.packBytes) throw new RangeError('The pack is too large.');
  const body = await readFile(file);
  const { files } = packSchema.parse(JSON.parse(body.toString()));
  return { body, files, etag: `"${createHash('sha256').update(body).digest('base64url')}"` };
}

async function checkSizes(folder: string, files: Pack['files']) {
  for (const [name, { bytes }] of Object.entries(files)) {
    const { size } = await stat(path.join(folder, name));
    if (size !== bytes) throw new RangeError(`${name} is not the size that the pack gives.`);
  }
}

function refuse(cause: unknown): never {
  throw new ApiError('internal', { message: 'The content pack is not valid.', cause });
}

/** A valid pack and the files that it lists. All else falls through to the standard 404. */
export function contentRoutes(folder: string): Router {
  const file = path.join(folder, PACK_FILE);
  let last: { stamp: string; pack: ReturnType<typeof readPack> } | undefined;

  /** Read and validated once for each change of the file. */
  async function currentPack() {
    const { ino, size, ctimeMs } = await stat(file).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new ApiError('not_found') : error;
    });
    const stamp = `${ino} ${size} ${ctimeMs}`;
    if (last?.stamp !== stamp) last = { stamp, pack: readPack(file, size) };
    return last.pack.catch((error: NodeJS.ErrnoException) => {
      // Unlike a fault in the pack, a failure of the disk may pass.
      if (error.syscall) last = undefined;
      return refuse(error);
    });
  }

  return Router()
    .get('/', async (request, response) => {
      const { body, files, etag } = await currentPack();
      await checkSizes(folder, files).catch(refuse);
      // fetch adds `no-cache` to a request that names an ETag, and Express then sends no 304.
      delete request.headers['cache-control'];
      response.set({ ETag: etag, 'Cache-Control': 'no-cache' }).type('json').send(body);
    })
    .use(async (request, _response, next) => {
      const { files } = await currentPack();
      next(Object.hasOwn(files, request.path.slice(1)) ? undefined : 'router');
    })
    .use(express.static(folder, { index: false, redirect: false }));
}
