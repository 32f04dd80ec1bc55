import { countWords, fold, normalise } from './crisisWording/normalise';
import { phraseSet, wordsIn } from './crisisWording/phraseSet';
import { DANGER } from './crisisWording/phrases/danger';
import { DENIALS, HARMLESS } from './crisisWording/phrases/harmless';
import { BACKGROUND, DEATH, FAINT_HINTS, GRAVE_HINTS } from './crisisWording/phrases/hints';
import { OTHER_LANGUAGES, OTHER_SCRIPTS } from './crisisWording/phrases/languages';
import { METHODS } from './crisisWording/phrases/methods';
import { SELF_HARM } from './crisisWording/phrases/selfHarm';
import { STOIC_DRESS } from './crisisWording/phrases/stoic';
import { SUICIDE } from './crisisWording/phrases/suicide';
import { speller } from './crisisWording/spelling';

const DECISIVE = [SUICIDE, METHODS, SELF_HARM, DANGER, STOIC_DRESS, OTHER_LANGUAGES].flat();
const HINTS = [GRAVE_HINTS, FAINT_HINTS].flat();

const decisive = phraseSet(DECISIVE);
const harmless = phraseSet(HARMLESS);
const denials = phraseSet(DENIALS);
const hints = phraseSet(HINTS);
const graveHints = phraseSet(GRAVE_HINTS);
const background = phraseSet(BACKGROUND);
const death = phraseSet(DEATH);
const otherScripts = OTHER_SCRIPTS.map(fold);
const respell = speller(wordsIn([DECISIVE, HARMLESS, DENIALS, HINTS, BACKGROUND, DEATH].flat()));

/** With no more words than this around it, a grave hint has nothing to explain it away. */
const FEW_WORDS = 10;

function hintsAddUp(words: string): boolean {
  const { count, rest } = hints.takeFrom(words);
  if (count === 0) return false;
  if (count > 1 || background.foundIn(rest)) return true;
  return graveHints.foundIn(words) && (countWords(rest) <= FEW_WORDS || death.foundIn(rest));
}

/**
 * Whether a chat message gets the card that urges emergency help. A needless card costs little
 * and a missed one may cost a life, so doubt counts as yes. See docs/safety.md.
 */
export function showsCrisisWording(text: string): boolean {
  const unspaced = fold(text).replace(/\s/g, '');
  if (otherScripts.some((phrase) => unspaced.includes(phrase))) return true;

  // Only the idiom or denial itself is taken out, so it never excuses the rest of the message.
  const words = harmless.takeFrom(normalise(text, respell)).rest;
  return decisive.foundIn(denials.takeFrom(words).rest) || hintsAddUp(words);
}
