/** What to multiply font sizes by. A phone applies the user's text size itself. */
export const textScale: number = 1;

/** A phone picks its own stand-by font for letters that ours lack. */
export const withFallback = (family: string, _generic: 'serif' | 'sans-serif') => family;
