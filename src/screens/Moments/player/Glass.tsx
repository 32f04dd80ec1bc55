import { BlurView, type BlurViewProps } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../../theme/tokens';
import { INK, shade } from '../shade';

/** A pane that blurs the scene, dark enough for text over the brightest of them. */
export function Glass({ blurTarget, style, children }: BlurViewProps) {
  return (
    <BlurView
      tint="dark"
      intensity={50}
      blurMethod="dimezisBlurViewSdk31Plus"
      blurTarget={blurTarget}
      style={styles.pane}
    >
      <View style={[styles.tint, style]}>{children}</View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  pane: { borderRadius: radius.card, overflow: 'hidden' },
  tint: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: `${INK}1F`,
    backgroundColor: shade(0.45),
  },
});
