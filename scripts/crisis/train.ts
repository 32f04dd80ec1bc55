// Writes the crisis rule's model from test/crisis/training, and prints its cross-validation.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { share, trainingBatches } from '../../test/crisis/messages';
import { thresholdFor, train, type Verdict } from './training';

const MODEL_FILE = join(__dirname, '../../src/rules/crisisWording/model.json');

const { model, heldOut } = train(trainingBatches());
writeFileSync(MODEL_FILE, `${JSON.stringify(model, null, 2)}\n`);

function figures(verdicts: Verdict[], threshold: number) {
  const shown = (atRisk: boolean) =>
    share(
      verdicts.filter((verdict) => verdict.atRisk === atRisk),
      ({ score }) => score > threshold,
    );
  return { caught: shown(true), falseAlarms: shown(false) };
}

console.table(
  [...new Set(heldOut.map(({ batch }) => batch))].map((batch) => {
    const verdicts = heldOut.filter((verdict) => verdict.batch === batch);
    return { batch, ...figures(verdicts, model.threshold) };
  }),
);
console.table(
  [0.01, 0.02, 0.03, 0.05, 0.1, 0.2].map((budget) => {
    const threshold = thresholdFor(heldOut, budget);
    return { threshold, chosen: threshold === model.threshold, ...figures(heldOut, threshold) };
  }),
);
