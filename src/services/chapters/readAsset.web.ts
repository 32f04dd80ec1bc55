import type { Asset } from 'expo-asset';

export async function readAsset(asset: Asset): Promise<string> {
  const response = await fetch(asset.uri);
  // A single-page host answers for a missing file with the app's own page.
  if (!response.ok || response.headers.get('content-type')?.includes('text/html'))
    throw new Error(`${asset.uri} is missing`);
  return response.text();
}
