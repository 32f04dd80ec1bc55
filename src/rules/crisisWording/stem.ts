/** One short syllable, where a final "e" makes another word: "scar" and "scare". */
const SHORT = /^(?:qu|[^aeiou]*)[aeiou][^aeiouwxy]$/;

/** Gives a word's regular forms one stem, after the first step of Porter's stemmer. */
export function stem(word: string): string {
  if (word.length < 4) return word;
  const singular = word.replace(/^(.{2,})ie[sd]$/, '$1y').replace(/([^siu])s$/, '$1');
  const root = singular.match(/^(.*[aeiouy].*?)(?:ing|ed|e)$/)?.[1];
  if (!root || singular.endsWith('eed')) return singular;
  if (SHORT.test(root) || /^.i$/.test(root)) return `${root}e`;
  return root.replace(/([bgmnpt])\1$/, '$1');
}
