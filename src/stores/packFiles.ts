import type { Pack } from '../../contract/content/pack';
import { filesOf } from '../../contract/content/scene';
import { mediaOf, parsePack, storedPackName } from '../rules/pack';
import type { Delivery, Downloads } from '../services/downloads/types';

/** A stored pack, without the scenes whose media is missing. Null when the pack itself is. */
export async function readStoredPack(downloads: Downloads, version: number) {
  const text = await downloads.readText(storedPackName(version));
  if (text === null) return null;
  const pack = parsePack(text);
  const found = mediaOf(pack).map(
    async ({ path, storedName }) => [path, await downloads.uriOf(storedName)] as const,
  );
  const uris = new Map(await Promise.all(found));
  const scenes = pack.scenes.flatMap((scene) => {
    const [posterAsset, videoAsset, audioAsset] = filesOf(scene).map((path) => uris.get(path));
    return posterAsset && videoAsset && audioAsset
      ? { ...scene, posterAsset, videoAsset, audioAsset }
      : [];
  });
  const { quotes, prompts, exercises, patterns, books } = pack;
  return {
    content: { quotes, prompts, exercises, patterns, books, scenes },
    whole: scenes.length === pack.scenes.length,
  };
}

/** Brings the media that the device lacks, a file at a time. */
export async function bringMedia(
  downloads: Downloads,
  delivery: Delivery,
  pack: Pack,
  onProgress: (share: number) => void,
) {
  const media = mediaOf(pack);
  const total = media.reduce((sum, { bytes }) => sum + bytes, 0);
  let done = 0;
  for (const file of media) {
    onProgress(done / total);
    if (!(await downloads.uriOf(file.storedName)))
      await delivery.write(file.storedName, await delivery.fetchFile(file.path, file));
    done += file.bytes;
  }
}
