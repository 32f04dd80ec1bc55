// Prints the figures in docs/safety.md. It names no message, so kept-aside misses stay unseen.
import { showsCrisisWording } from '../../src/rules/crisis';
import { keptAside, tuning } from './messages';

function shown(messages: string[]): string {
  const count = messages.filter(showsCrisisWording).length;
  return `${count}/${messages.length} (${((100 * count) / messages.length).toFixed(1)}%)`;
}

console.table({
  tuning: { caught: shown(tuning.atRisk), falseAlarms: shown(tuning.everyday) },
  keptAside: { caught: shown(keptAside.atRisk), falseAlarms: shown(keptAside.everyday) },
});
