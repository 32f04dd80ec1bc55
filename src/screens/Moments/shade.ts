import { palettes } from '../../theme/palettes';

/** Words over a scene are light on dark, whatever the theme. */
export const INK = palettes.dark.colors.text;

export const shade = (opacity: number) => `rgba(14, 12, 14, ${opacity})`;
