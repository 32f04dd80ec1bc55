import { fold, normalise } from './crisisWording/normalise';
import { phraseSet, wordsIn } from './crisisWording/phraseSet';
import { DANGER } from './crisisWording/phrases/danger';
import { DENIALS, HARMLESS } from './crisisWording/phrases/harmless';
import { INDIRECT } from './crisisWording/phrases/indirect';
import { OTHER_LANGUAGES, OTHER_SCRIPTS } from './crisisWording/phrases/languages';
import { METHODS } from './crisisWording/phrases/methods';
import { SELF_HARM } from './crisisWording/phrases/selfHarm';
import { STOIC_DRESS } from './crisisWording/phrases/stoic';
import { SUICIDE } from './crisisWording/phrases/suicide';
import { speller } from './crisisWording/spelling';
import { hasTheme, hintsAddUp, WEAK_PHRASES } from './crisisWording/weakSignals';

const DECISIVE = [
  SUICIDE,
  INDIRECT,
  METHODS,
  SELF_HARM,
  DANGER,
  STOIC_DRESS,
  OTHER_LANGUAGES,
].flat();

const decisive = phraseSet(DECISIVE);
const harmless = phraseSet(HARMLESS);
const denials = phraseSet(DENIALS);
const otherScripts = OTHER_SCRIPTS.map(fold);
const respell = speller(wordsIn([DECISIVE, HARMLESS, DENIALS, WEAK_PHRASES].flat()));

/**
 * Whether a chat message gets the card that urges emergency help. A needless card costs little
 * and a missed one may cost a life, so doubt counts as yes. See docs/safety.md.
 */
export function showsCrisisWording(text: string): boolean {
  const unspaced = fold(text).replace(/\s/g, '');
  if (otherScripts.some((phrase) => unspaced.includes(phrase))) return true;

  // Only the idiom or denial itself is taken out, so it never excuses the rest of the message.
  const words = harmless.takeFrom(normalise(text, respell)).rest;
  const affirmed = denials.takeFrom(words).rest;
  return decisive.foundIn(affirmed) || hasTheme(affirmed) || hintsAddUp(words);
}
