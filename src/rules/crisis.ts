import model from './crisisWording/model.json';
import { read } from './crisisWording/reading';
import { scoreOf } from './crisisWording/scorer';
import { unpackWeights } from './crisisWording/weights';

// Made on first use, to keep the work out of the app's start.
let weights: Int8Array | undefined;

/**
 * Whether a chat message gets the card that urges emergency help. A needless card costs little
 * and a missed one may cost a life, so doubt counts as yes. See docs/safety.md.
 */
export function showsCrisisWording(text: string): boolean {
  const { isDecisive, words } = read(text);
  if (isDecisive) return true;
  weights ??= unpackWeights(model.weights);
  return scoreOf(words, weights) > model.threshold;
}
