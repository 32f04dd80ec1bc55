// Writes the crisis rule's model, to the file that is named or else over the app's own.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { featuresOf } from '../../src/rules/crisisWording/features';
import { read } from '../../src/rules/crisisWording/reading';
import { scoreOf } from '../../src/rules/crisisWording/scorer';
import { packWeights } from '../../src/rules/crisisWording/weights';
import { messagesFor } from '../../test/crisis/messages';
import { fit } from './fit';

const MODEL_FILE = join(__dirname, '../../src/rules/crisisWording/model.json');
/** The share of the tuning set's everyday messages that may get the card: 2%, less a margin. */
const FALSE_ALARM_BUDGET = 0.017;

function lowestThreshold(weights: Int8Array): number {
  const scores = messagesFor('tuning')
    .filter(({ atRisk }) => !atRisk)
    .map(({ text }) => read(text))
    .map(({ isDecisive, words }) => (isDecisive ? Infinity : scoreOf(words, weights)))
    .sort((a, b) => b - a);
  const firstLeftAlone = scores[Math.floor(FALSE_ALARM_BUDGET * scores.length)] ?? Infinity;
  if (firstLeftAlone === Infinity) throw new Error('The phrases alone give too many false alarms');
  return Math.ceil(10 * firstLeftAlone) / 10;
}

const weights = fit(
  messagesFor('training').map(({ text, atRisk }) => ({
    atRisk,
    features: featuresOf(read(text).words),
  })),
);
const model = { threshold: lowestThreshold(weights), weights: packWeights(weights) };
writeFileSync(process.argv[2] ?? MODEL_FILE, `${JSON.stringify(model, null, 2)}\n`);
