import { AccessibilityInfo, type View } from 'react-native';

/** Has a screen reader go on from this view, and not from the top of the chapter. */
export const readFrom = (view: View) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
