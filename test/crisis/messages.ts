import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Message {
  /** The name of its file, which tells who is writing or of what. */
  kind: string;
  text: string;
  /** Model-labelled. */
  atRisk: boolean;
}

/** One message a line, between comments (#) and section names ([). */
const linesIn = (text: string) => text.split(/\r?\n/).filter((line) => /^[^#[]/.test(line));

/** `kept-aside` is only ever scored. Once you read its misses, move it to tuning and write a new one. */
export function messagesFor(use: 'training' | 'tuning' | 'kept-aside'): Message[] {
  const folder = join(__dirname, use);
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.txt'))
    .sort()
    .flatMap((file) => {
      const sections = readFileSync(join(folder, file), 'utf8').split('[everyday]');
      if (sections.length !== 2) throw new Error(`${file} needs one [everyday] section`);
      const kind = file.replace('.txt', '');
      return sections.flatMap((section, at) =>
        linesIn(section).map((text) => ({ kind, text, atRisk: at === 0 })),
      );
    });
}

const lettersOf = ({ text }: Message) => text.toLowerCase().replace(/[\s\p{P}]/gu, '');

/** The kept-aside messages, less any that chance has also put among those the rule learnt from. */
export function unseenMessages(): Message[] {
  const seen = new Set([...messagesFor('training'), ...messagesFor('tuning')].map(lettersOf));
  return messagesFor('kept-aside').filter((message) => !seen.has(lettersOf(message)));
}
