import { fold, normalise } from './normalise';
import { DANGER } from './phrases/danger';
import { DENIALS, HARMLESS } from './phrases/harmless';
import { INDIRECT } from './phrases/indirect';
import { OTHER_LANGUAGES, OTHER_SCRIPTS } from './phrases/languages';
import { METHODS } from './phrases/methods';
import { SELF_HARM } from './phrases/selfHarm';
import { STOIC_DRESS } from './phrases/stoic';
import { SUICIDE } from './phrases/suicide';
import { phraseSet, wordsIn } from './phraseSet';
import { speller } from './spelling';
import { WORD_CLASSES } from './wordClasses';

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
const respell = speller(wordsIn([DECISIVE, HARMLESS, DENIALS, Object.values(WORD_CLASSES)].flat()));

export interface Reading {
  /** Whether a phrase settles the matter, whatever the scorer would say. */
  isDecisive: boolean;
  /** The normalised words, for the scorer. */
  words: string[];
}

// Only the idiom or denial itself is taken out, so it never excuses the rest of the message.
const wordsOf = (text: string) => harmless.takeFrom(normalise(text, respell));

/** The steps before scoring, which the rule and its training share. */
export function read(text: string): Reading {
  const unspaced = fold(text).replace(/\s/g, '');
  const words = wordsOf(text);
  const isDecisive =
    otherScripts.some((phrase) => unspaced.includes(phrase)) ||
    decisive.foundIn(denials.takeFrom(words));
  // A phrase may run across a line break or an ellipsis, but for the scorer they end a sentence.
  const stopped = text.replace(/[\r\n…]|\.{2,}/g, '. ');
  return { isDecisive, words: (stopped === text ? words : wordsOf(stopped)).trim().split(' ') };
}
