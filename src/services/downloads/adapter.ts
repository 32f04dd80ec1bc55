import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { PACK_LIMITS } from '../../../contract/content/pack';
import { Refusal } from '../../rules/errors';
import { UnusablePack } from '../../rules/pack';
import { ApiError } from '../apiError';
import { fetchWithin } from './fetchWithin';
import { folder } from './folder';
import type { Delivery, Downloads } from './types';

async function sha256Of(bytes: Uint8Array<ArrayBuffer>) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

const createDelivery = (url: string, cancel: AbortSignal): Delivery => ({
  async fetchPack(known) {
    const { status, bytes, etag } = await fetchWithin(url, {
      cancel,
      maxBytes: PACK_LIMITS.packBytes,
      headers: known ? { 'If-None-Match': known } : {},
    });
    if (status === 304 || status === 404) return null;
    if (status !== 200) throw new ApiError('internal');
    if (!bytes) throw new UnusablePack();
    return { text: new TextDecoder().decode(bytes), etag };
  },

  async fetchFile(path, expected) {
    const { bytes } = await fetchWithin(`${url}/${path}`, { cancel, maxBytes: expected.bytes });
    if (!bytes || (await sha256Of(bytes)) !== expected.sha256) throw new UnusablePack();
    return bytes;
  },

  async write(name, content) {
    if (cancel.aborted) throw new Refusal('The download was stopped.');
    await folder.write(name, content);
  },
});

export function createDownloads(serverUrl: string): Downloads {
  const url = `${serverUrl.replace(/\/+$/, '')}/content`;
  let untilCleared = new AbortController();
  return {
    ...folder,
    begin: () => createDelivery(url, untilCleared.signal),
    clear() {
      untilCleared.abort();
      untilCleared = new AbortController();
      return folder.keepOnly([]);
    },
  };
}
