import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/theme';
import type { Colors } from '../../theme/palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

export const isIconName = (name: string): name is IconName =>
  Object.hasOwn(Ionicons.glyphMap, name);

export const TONES = {
  accent: { ground: 'accentSoft', ink: 'accent' },
  amber: { ground: 'amberSoft', ink: 'amberText' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  muted: { ground: 'sunken', ink: 'muted' },
} as const;

export type Tone = keyof typeof TONES;

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

/** An icon on a tinted tile. */
export function IconTile({
  name,
  tone = 'accent',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { ground, ink } = TONES[tone];
  const backgroundColor = useColors()[ground];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor },
      ]}
    >
      <Icon name={name} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
