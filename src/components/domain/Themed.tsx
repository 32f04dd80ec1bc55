import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext } from '../../contexts/theme';
import { PROFILE_DEFAULTS, type Profile } from '../../rules/records/profile';
import type { PartOfDay } from '../../rules/time';
import { palettes } from '../../theme/palettes';

interface Props {
  profile?: Pick<Profile, 'theme' | 'hapticsOn'>;
  partOfDay?: PartOfDay;
  reducedMotion: boolean;
  children: ReactNode;
}

export function Themed({
  profile = PROFILE_DEFAULTS,
  partOfDay = 'afternoon',
  reducedMotion,
  children,
}: Props) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme, hapticsOn } = profile;
  const palette = palettes[theme === 'system' ? system : theme];
  const value = useMemo(
    () => ({ palette, partOfDay, reducedMotion, hapticsOn }),
    [palette, partOfDay, reducedMotion, hapticsOn],
  );
  return (
    <ThemeContext value={value}>
      <StatusBar style={palette.dark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
