import { LOOP_SECONDS } from '../format';
import type { Loop } from '../loop';
import type { Random } from '../random';
import { reverberate } from '../reverb';
import { perch } from '../singing';
import { scopsOwl } from '../songs';
import { arch, noiseBand, oscillator, record } from '../voices';

/** Each stroke of the wings is a pulse that sags a little in pitch. */
function chirp(hz: number, strokes: number, strokesPerSecond: number) {
  const [tone, overtone] = [oscillator(), oscillator()];
  return record(strokes / strokesPerSecond, (time) => {
    const stroke = time * strokesPerSecond;
    const pitch = hz * (1.025 - 0.07 * (stroke % 1));
    const effort = 0.5 + 0.5 * arch(stroke / (strokes + 1));
    return (tone(pitch) + 0.1 * overtone(pitch * 2)) * arch((stroke % 1) / 0.75) * effort;
  });
}

/** Chirps at a steady pace, and now and then rests. */
function cricket(
  loop: Loop,
  random: Random,
  hz: number,
  strokes: number,
  gain: number,
  pan: number,
) {
  const strokesPerSecond = random.between(26, 34) + strokes * 1.5;
  const chirps = Math.round(LOOP_SECONDS / (random.between(0.3, 0.65) + strokes * 0.05));
  const eagerness = random.wander(5, -0.4, 1.3);
  const offset = random.next();
  for (let index = 0; index < chirps; index++) {
    const time = ((index + offset + random.between(0, 0.12)) * LOOP_SECONDS) / chirps;
    const effort = Math.min(eagerness(time), 1);
    if (effort <= 0) continue;
    const call = chirp(
      hz * random.between(0.995, 1.005),
      strokes + random.count(0, 1),
      strokesPerSecond,
    );
    loop.add(call, time, gain * Math.sqrt(effort), pan);
  }
}

function bushCricket(random: Random) {
  const seconds = random.between(0.8, 2.6);
  const rasp = noiseBand(random, 3);
  return record(seconds, (time) => rasp(8800) * arch((time * 19) % 1) * arch(time / seconds));
}

export function night(loop: Loop, random: Random) {
  for (const pan of [-0.65, 0.1, 0.7])
    cricket(loop, random, random.pitch(3900, 4900), 3, random.between(0.7, 1), pan);
  for (let far = 0; far < 36; far++) {
    cricket(loop, random, random.pitch(3600, 5400), 3, random.between(0.04, 0.2), random.signed());
  }
  // Tree crickets: lower and longer, the soft purr of a southern night.
  for (const pan of [-0.8, -0.2, 0.5])
    cricket(loop, random, random.pitch(2400, 2900), 14, 0.2, pan);
  for (const time of random.times(0.3)) {
    loop.add(bushCricket(random), time, random.between(0.08, 0.22), random.signed());
  }
  perch(loop, random, { song: scopsOwl, distance: 3.5, pan: -0.5, turns: 2 });
  loop.surround(0.04, () => {
    const [air, leaves] = [noiseBand(random, 0.6), noiseBand(random, 0.3)];
    const breeze = random.wander(4, 0.6, 1.2);
    return (time) => air(110) + 0.5 * leaves(700) * breeze(time);
  });
  reverberate(loop, random, { size: 0.14, decay: 1.3, brightnessHz: 7000, wet: 0.38 });
}
