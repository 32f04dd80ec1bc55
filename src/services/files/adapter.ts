import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './types';

// Both lie in the cache, which no backup includes. The second is expo-document-picker's.
const EXPORTS = 'exports';
const PICKED = 'DocumentPicker';

const inCache = (name: string) => new Directory(Paths.cache, name);

function remove(item: Directory | File) {
  if (item.exists) item.delete();
}

export const files: Files = {
  async shareZip(name, bytes) {
    // An export stays until the next one, since on Android the receiving app may read it later.
    const folder = inCache(EXPORTS);
    remove(folder);
    folder.create();
    const file = new File(folder, name);
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
      dialogTitle: 'Keep your export',
    });
  },

  async pick() {
    // Any type, since Android's providers disagree about what a CSV is.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      size: copy.size,
      read: () => copy.bytes(),
      discard: () => remove(copy),
    };
  },

  clear: async () => [EXPORTS, PICKED].map(inCache).forEach(remove),
};
