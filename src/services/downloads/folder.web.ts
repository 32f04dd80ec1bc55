import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { remembered } from '../../rules/remembered';
import type { Folder } from './types';

const MEDIA_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  mp4: 'video/mp4',
  m4a: 'audio/mp4',
};

// Opened at its first use. A Blob from it is a handle, whose bytes stay on disk until they are read.
const blobs = createStore('hodie-downloads', 'files');
const uris = new Map<string, string>();

export const folder: Folder = {
  write: (name, content) =>
    set(name, new Blob([content], { type: MEDIA_TYPES[name.slice(-3)] }), blobs),

  readText: async (name) => (await get<Blob>(name, blobs))?.text() ?? null,

  async uriOf(name) {
    const blob = await get<Blob>(name, blobs);
    return blob ? remembered(uris, name, () => URL.createObjectURL(blob)) : null;
  },

  async keepOnly(names) {
    const others = (await keys<string>(blobs)).filter((name) => !names.includes(name));
    await delMany(others, blobs);
    for (const name of others) {
      URL.revokeObjectURL(uris.get(name) ?? '');
      uris.delete(name);
    }
  },
};
