// What the native projects and the code must agree on. app.config.ts reads this file too.

export const WIDGET_NAME = 'HodieWidget';

/** Android finds a font by its file's name, and iOS by the PostScript name inside it. */
export const WIDGET_FONTS = {
  serif: { family: 'lora', file: 'Lora_400Regular', postScript: 'Lora-Regular' },
  serifBold: { family: 'lora', file: 'Lora_600SemiBold', postScript: 'Lora-SemiBold' },
  sans: {
    family: 'plus-jakarta-sans',
    file: 'PlusJakartaSans_400Regular',
    postScript: 'PlusJakartaSans-Regular',
  },
  sansBold: {
    family: 'plus-jakarta-sans',
    file: 'PlusJakartaSans_600SemiBold',
    postScript: 'PlusJakartaSans-SemiBold',
  },
};
