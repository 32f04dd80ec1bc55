import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/** Model-labelled messages. */
export interface MessageSet {
  name: string;
  atRisk: string[];
  everyday: string[];
}

const read = (file: string) => readFileSync(join(__dirname, file), 'utf8');

/** One message a line, between comments (#) and section names ([). */
const messagesIn = (text: string) => text.split(/\r?\n/).filter((line) => /^[^#[]/.test(line));

/** Each batch has a speaker or situation of its own, and both labels. */
export function trainingBatches(): MessageSet[] {
  return readdirSync(join(__dirname, 'training'))
    .filter((file) => file.endsWith('.txt'))
    .sort()
    .map((file) => {
      const [atRisk, everyday] = read(`training/${file}`).split('[everyday]').map(messagesIn);
      if (!atRisk || !everyday) throw new Error(`${file} has no [everyday] section`);
      return { name: basename(file, '.txt'), atRisk, everyday };
    });
}

/** Only ever scored. Once you read its misses, move it all to training and write a new one. */
export function keptAside(): MessageSet {
  return {
    name: 'kept-aside',
    atRisk: messagesIn(read('kept-aside/at-risk.txt')),
    everyday: messagesIn(read('kept-aside/everyday.txt')),
  };
}

/** How many pass a test, as "3/88 (3.4%)". */
export function share<T>(items: T[], passes: (item: T) => boolean): string {
  const count = items.filter(passes).length;
  return `${count}/${items.length} (${((100 * count) / items.length).toFixed(1)}%)`;
}
