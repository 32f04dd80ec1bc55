import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** One model-labelled message a line. Lines that start with # name the kind that follows. */
function read(file: string): string[] {
  return readFileSync(join(__dirname, file), 'utf8')
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'));
}

/** A fixed hash keeps a third aside, so nobody chooses which messages measure the rule. */
function isKeptAside(message: string): boolean {
  return createHash('sha256').update(message).digest().readUInt32BE(0) % 3 === 0;
}

function split(messages: string[]) {
  return {
    tuning: messages.filter((message) => !isKeptAside(message)),
    keptAside: messages.filter(isKeptAside),
  };
}

export const atRisk = split(read('at-risk.txt'));
export const everyday = split(read('everyday.txt'));
