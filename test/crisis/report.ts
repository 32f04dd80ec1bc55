// Prints the kept-aside figures in docs/safety.md. It names no message, so the misses stay unseen.
import { showsCrisisWording } from '../../src/rules/crisis';
import { keptAside, share } from './messages';

const { atRisk, everyday } = keptAside();

console.table({
  caught: share(atRisk, showsCrisisWording),
  falseAlarms: share(everyday, showsCrisisWording),
});
