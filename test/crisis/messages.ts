import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** One model-labelled message a line. Lines that start with # name the kind that follows. */
function read(file: string): string[] {
  return readFileSync(join(__dirname, file), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'));
}

function readSet(folder: string) {
  return { atRisk: read(`${folder}/at-risk.txt`), everyday: read(`${folder}/everyday.txt`) };
}

export const tuning = readSet('tuning');
/** Written after the rule. Once you tune on any of these, move them all and write new ones. */
export const keptAside = readSet('kept-aside');
