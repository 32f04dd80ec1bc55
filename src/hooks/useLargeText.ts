import { useWindowDimensions } from 'react-native';
import { textScale } from '../theme/platformText';

const NARROWEST_SIDE_BY_SIDE = 280;

/** Whether text is so large for this screen that things side by side should stack. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * textScale) < NARROWEST_SIDE_BY_SIDE;
}
