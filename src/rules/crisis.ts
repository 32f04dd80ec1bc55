import { windowsOf } from './crisisWording/features';
import model from './crisisWording/model.json';
import { read } from './crisisWording/reading';
import { scorer } from './crisisWording/scorer';

// Made on first use, to keep the work out of the app's start.
let score: ReturnType<typeof scorer> | undefined;

/**
 * Whether a chat message gets the card that urges emergency help. A needless card costs little
 * and a missed one may cost a life, so doubt counts as yes. See docs/safety.md.
 */
export function showsCrisisWording(text: string): boolean {
  const { isDecisive, words } = read(text);
  if (isDecisive) return true;
  score ??= scorer(model);
  return score(windowsOf(words)) > model.threshold;
}
