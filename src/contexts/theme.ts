import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { PartOfDay } from '../rules/time';
import { palettes, type Colors } from '../theme/palettes';

export const ThemeContext = createContext({
  palette: palettes.light,
  partOfDay: 'afternoon' as PartOfDay,
  reducedMotion: false,
  hapticsOn: true,
});

export const useTheme = () => use(ThemeContext);

export const useColors = () => useTheme().palette.colors;

/** A hook for a style sheet that depends on the palette. Each palette's sheet is made once. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (colors: Colors) => Sheet,
) {
  const sheets = new Map<Colors, Sheet>();
  function sheetFor(colors: Colors) {
    const sheet = sheets.get(colors) ?? StyleSheet.create(describe(colors));
    sheets.set(colors, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useColors());
  };
}
