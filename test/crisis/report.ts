// Prints the figures in docs/safety.md. It names no message, so the kept-aside misses stay unseen.
import { showsCrisisWording } from '../../src/rules/crisis';
import { messagesFor, unseenMessages, type Message } from './messages';

const messages = process.argv[2] === 'tuning' ? messagesFor('tuning') : unseenMessages();

function row(kind: string, some: Message[]) {
  const count = some.filter(({ text }) => showsCrisisWording(text)).length;
  const share = `${((100 * count) / some.length).toFixed(1)}%`;
  return { kind, cardShown: `${count}/${some.length}`, share };
}

for (const atRisk of [true, false]) {
  const all = messages.filter((message) => message.atRisk === atRisk);
  console.table([
    ...[...new Set(all.map(({ kind }) => kind))].map((kind) =>
      row(
        kind,
        all.filter((message) => message.kind === kind),
      ),
    ),
    row(atRisk ? 'all at risk' : 'all everyday', all),
  ]);
}
