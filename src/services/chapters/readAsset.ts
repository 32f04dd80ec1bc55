import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release, the download only finds the file in the app's own package, so it works offline. */
export async function readAsset(asset: Asset): Promise<string> {
  const { localUri, uri } = await asset.downloadAsync();
  return new File(localUri ?? uri).text();
}
