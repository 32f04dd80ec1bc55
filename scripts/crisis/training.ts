import { windowsOf } from '../../src/rules/crisisWording/features';
import { read } from '../../src/rules/crisisWording/reading';
import { scorer, type Model } from '../../src/rules/crisisWording/scorer';
import type { MessageSet } from '../../test/crisis/messages';
import { fit, type Example } from './regression';

const FOLDS = 5;
/** The share of held-out everyday messages that may get the card. Many are near misses by design. */
const FALSE_ALARM_BUDGET = 0.03;
/** The phrases were fitted to this batch, so scoring it would flatter the rule. */
const NEVER_HELD_OUT = 'phrase-examples';
/** How many everyday messages are run together to make a long one. */
const JOINED_MESSAGES = 4;

export interface Verdict {
  batch: string;
  atRisk: boolean;
  /** From a model that never saw the batch. Infinite where a phrase decides. */
  score: number;
}

function example(text: string, atRisk: boolean) {
  const { isDecisive, words } = read(text);
  return { atRisk, isDecisive, windows: windowsOf(words) };
}

/** Teaches that many ordinary worries in one message don't add up to a crisis. */
function longEveryday(messages: string[]): Example[] {
  const count = Math.floor(messages.length / JOINED_MESSAGES);
  return Array.from({ length: count }, (_, group) =>
    example(messages.filter((_text, at) => at % count === group).join(' '), false),
  );
}

/** Fits the weights to every batch, and sets the threshold by cross-validation over whole batches. */
export function train(sets: MessageSet[]): { model: Model; heldOut: Verdict[] } {
  const batches = sets.map(({ name, atRisk, everyday }, at) => ({
    name,
    fold: name === NEVER_HELD_OUT ? undefined : at % FOLDS,
    written: [
      ...atRisk.map((text) => example(text, true)),
      ...everyday.map((text) => example(text, false)),
    ],
    joined: longEveryday(everyday),
  }));
  const fitTo = (some: typeof batches) =>
    fit(some.flatMap(({ written, joined }) => [...written, ...joined]));

  const heldOut = Array.from({ length: FOLDS }, (_, fold) => {
    const score = scorer({ weights: fitTo(batches.filter((batch) => batch.fold !== fold)) });
    return batches
      .filter((batch) => batch.fold === fold)
      .flatMap(({ name, written }) =>
        written.map(({ atRisk, isDecisive, windows }) => ({
          batch: name,
          atRisk,
          score: isDecisive ? Infinity : score(windows),
        })),
      );
  }).flat();

  const threshold = thresholdFor(heldOut, FALSE_ALARM_BUDGET);
  return { model: { threshold, weights: fitTo(batches) }, heldOut };
}

/** The lowest whole threshold that keeps false alarms within a share of the everyday messages. */
export function thresholdFor(verdicts: Verdict[], share: number): number {
  const scores = verdicts.filter(({ atRisk }) => !atRisk).map(({ score }) => score);
  const firstLeftAlone = scores.sort((a, b) => b - a)[Math.floor(share * scores.length)];
  if (firstLeftAlone === undefined || firstLeftAlone === Infinity) {
    throw new Error(`No threshold keeps false alarms within ${share}`);
  }
  return Math.ceil(firstLeftAlone);
}
