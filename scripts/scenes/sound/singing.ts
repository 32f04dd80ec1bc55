import { Filter } from './filter';
import { LOOP_SECONDS } from './format';
import type { Loop } from './loop';
import type { Random } from './random';
import type { Note, Song } from './songs';
import { arch, oscillator, record } from './voices';

export interface Bird {
  song: Song;
  /** 1 is the nearest. A farther bird is quieter and duller. */
  distance: number;
  pan: number;
  /** How many times it sings in the loop. */
  turns: number;
}

function sing(
  random: Random,
  { pitch: [from, via, to], seconds, warbleHz }: Note,
  distance: number,
) {
  const [tone, overtone, warble] = [oscillator(), oscillator(), oscillator()];
  const air = new Filter();
  // Even a plain note wavers: a perfectly steady one sounds electronic.
  const waverHz = warbleHz ?? random.between(18, 45);
  const depth = warbleHz ? 0.07 : 0.006;
  const tuning = random.between(0.988, 1.012);
  return record(seconds, (time) => {
    const along = time / seconds;
    const waver = depth * warble(waverHz);
    const hz =
      ((1 - along) ** 2 * from + 2 * along * (1 - along) * via + along ** 2 * to) *
      (tuning + waver);
    const breath = arch(along ** 0.8) ** 0.9 * (1 + 7 * waver);
    return air.lowPass((tone(hz) + 0.06 * overtone(hz * 2)) * breath, 15_000 / Math.sqrt(distance));
  });
}

/** Sets a bird in the scene. It takes its turns loosely, with a new phrase each time. */
export function perch(loop: Loop, random: Random, { song, distance, pan, turns }: Bird) {
  const offset = random.next();
  for (let turn = 0; turn < turns; turn++) {
    let time = ((turn + offset + random.between(0, 0.45)) * LOOP_SECONDS) / turns;
    const effort = random.between(0.65, 1) / distance;
    for (const [index, note] of song(random).entries()) {
      const warmingUp = Math.min(1, 0.55 + index * 0.15);
      loop.add(
        sing(random, note, distance),
        time,
        effort * warmingUp * random.between(0.5, 1) * (note.gain ?? 1),
        pan,
      );
      time += note.seconds + note.rest * random.between(0.9, 1.1);
    }
  }
}
