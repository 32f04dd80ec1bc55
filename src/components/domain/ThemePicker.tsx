import { View } from 'react-native';
import { themedStyles } from '../../contexts/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { THEMES, type Profile } from '../../rules/records/profile';
import { palettes, type Palette } from '../../theme/palettes';
import { radius, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Swatch({ palette: { colors }, tiles }: { palette: Palette; tiles: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.swatch, { backgroundColor: colors.page }]}>
      {[colors.accent, colors.amber, colors.outline].slice(0, tiles).map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.tile, { backgroundColor }]} />
      ))}
    </View>
  );
}

export function ThemePicker({
  value,
  onChange,
}: {
  value: Profile['theme'];
  onChange(theme: Profile['theme']): void;
}) {
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <Card role="radiogroup" aria-label="Theme" style={styles.grid}>
      {THEMES.map((theme) => {
        const chosen = theme === value;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(theme)}
            style={[styles.option, stacked && styles.wide]}
          >
            <View style={[styles.ring, chosen && styles.chosen]}>
              <View style={styles.preview}>
                {theme === 'system' ? (
                  [palettes.light, palettes.dark].map((palette) => (
                    <Swatch key={palette.label} palette={palette} tiles={1} />
                  ))
                ) : (
                  <Swatch palette={palettes[theme]} tiles={3} />
                )}
              </View>
            </View>
            <Text variant={chosen ? 'label' : 'small'} color={chosen ? 'accent' : 'muted'} centered>
              {theme === 'system' ? 'System' : palettes[theme].label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.lg },
  option: { flexGrow: 1, flexBasis: '30%', gap: 2 },
  wide: { flexBasis: '100%' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.field },
  chosen: { borderColor: colors.accent },
  preview: { flexDirection: 'row', height: 48, overflow: 'hidden', borderRadius: radius.small },
  swatch: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3 },
  tile: { width: 13, height: 13, borderRadius: 4 },
}));
