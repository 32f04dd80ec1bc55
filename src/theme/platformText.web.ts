// Styles are in pixels, which ignore the browser's font size setting unless it is applied here.
export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const withFallback = (family: string, generic: 'serif' | 'sans-serif') =>
  `${family}, ${generic}`;
