import { textScale, withFallback } from './platformText';

export const fonts = {
  serif: withFallback('Lora_400Regular', 'serif'),
  serifItalic: withFallback('Lora_400Regular_Italic', 'serif'),
  serifBold: withFallback('Lora_600SemiBold', 'serif'),
  sans: withFallback('PlusJakartaSans_400Regular', 'sans-serif'),
  sansBold: withFallback('PlusJakartaSans_600SemiBold', 'sans-serif'),
};

/** A text style, and how far it grows with the user's text size. Large titles grow less. */
export function typeStyle(fontFamily: string, size: number, leading: number, maxScale = 2) {
  const scale = Math.min(textScale, maxScale);
  return { maxScale, style: { fontFamily, fontSize: size * scale, lineHeight: leading * scale } };
}

const caption = typeStyle(fonts.sansBold, 11, 16);

export const typography = {
  figure: typeStyle(fonts.serifBold, 52, 62, 1.2),
  hero: typeStyle(fonts.serifBold, 41, 50, 1.2),
  title: typeStyle(fonts.serifBold, 33, 41, 1.25),
  serifHeading: typeStyle(fonts.serifBold, 21, 28, 1.6),
  quote: typeStyle(fonts.serif, 19, 29, 1.7),
  reading: typeStyle(fonts.serif, 17, 27),
  aside: typeStyle(fonts.serifItalic, 17, 26),
  stat: typeStyle(fonts.sansBold, 26, 32, 1.5),
  heading: typeStyle(fonts.sansBold, 21, 28, 1.6),
  strong: typeStyle(fonts.sansBold, 16, 23),
  body: typeStyle(fonts.sans, 16, 24),
  label: typeStyle(fonts.sansBold, 13, 19),
  small: typeStyle(fonts.sans, 13, 19),
  caption: {
    ...caption,
    style: { ...caption.style, letterSpacing: 1.1, textTransform: 'uppercase' },
  },
  /** For fixed grids such as the tab bar, a calendar or a chart's axis. */
  tiny: typeStyle(fonts.sansBold, 11, 14, 1.1),
} as const;

export type TextVariant = keyof typeof typography;
