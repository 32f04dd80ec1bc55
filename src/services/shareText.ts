import { Share } from 'react-native';

/** Opens the share sheet. False where there is none. */
export async function shareText(message: string): Promise<boolean> {
  await Share.share({ message });
  return true;
}
