import { Image, StyleSheet, type ImageStyle, type StyleProp } from 'react-native';
import type { Scene } from '../../data/scenes';

/** Fills its parent, unless given a style. */
export function ScenePoster({
  scene: { posterAsset },
  style = styles.fill,
}: {
  scene: Scene;
  style?: StyleProp<ImageStyle>;
}) {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={typeof posterAsset === 'string' ? { uri: posterAsset } : posterAsset}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ fill: { position: 'absolute', width: '100%', height: '100%' } });
