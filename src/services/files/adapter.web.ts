import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './types';

// Held until the next export, since a browser never says when a download has finished.
let exportUrl = '';

export const files: Files = {
  async shareZip(name, bytes) {
    URL.revokeObjectURL(exportUrl);
    exportUrl = URL.createObjectURL(new Blob([bytes], { type: 'application/zip' }));
    Object.assign(document.createElement('a'), { href: exportUrl, download: name }).click();
  },

  async pick() {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    return {
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
      discard: () => URL.revokeObjectURL(uri),
    };
  },

  clear: async () => URL.revokeObjectURL(exportUrl),
};
