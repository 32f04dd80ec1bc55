import { phraseSet } from './phraseSet';
import { BACKGROUND, HINTS } from './phrases/hints';
import { PRESUMED } from './phrases/presumed';
import { THEMES } from './phrases/themes';

/** How many words before or after a theme's subject still speak of it. */
const NEARBY_WORDS = 12;

const ALL_THEMES = [...THEMES, ...PRESUMED];

const hints = phraseSet(HINTS);
const background = phraseSet(BACKGROUND);
const themes = ALL_THEMES.map(({ subject, stance, unless }) => ({
  subject: phraseSet(subject),
  stance: stance && phraseSet(stance),
  unless: phraseSet(unless),
}));

export const WEAK_PHRASES = [
  ...HINTS,
  ...BACKGROUND,
  ...ALL_THEMES.flatMap(({ subject, stance = [], unless }) => [...subject, ...stance, ...unless]),
];

export function hasTheme(words: string): boolean {
  return themes.some(({ subject, stance, unless }) =>
    subject
      .passagesIn(words, NEARBY_WORDS)
      .some((passage) => (!stance || stance.foundIn(passage)) && !unless.foundIn(passage)),
  );
}

export function hintsAddUp(words: string): boolean {
  const { count, rest } = hints.takeFrom(words);
  return count > 1 || (count === 1 && background.foundIn(rest));
}
