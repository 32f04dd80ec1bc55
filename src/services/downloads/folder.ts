import { Directory, File, Paths } from 'expo-file-system';
import type { Folder } from './types';

// plugins/withBackup.ts keeps a folder of this name out of the phone's backup.
const directory = () => new Directory(Paths.document, 'downloads');

function existing(name: string) {
  const file = new File(directory(), name);
  return file.exists ? file : null;
}

export const folder: Folder = {
  async write(name, content) {
    directory().create({ idempotent: true });
    const part = new File(directory(), `${name}.part`);
    part.create({ overwrite: true });
    part.write(content);
    part.moveSync(new File(directory(), name), { overwrite: true });
  },

  readText: async (name) => existing(name)?.text() ?? null,

  uriOf: async (name) => existing(name)?.uri ?? null,

  async keepOnly(names) {
    if (!directory().exists) return;
    for (const item of directory().list()) if (!names.includes(item.name)) item.delete();
  },
};
