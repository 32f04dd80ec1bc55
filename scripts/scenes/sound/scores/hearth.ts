import type { Loop } from '../loop';
import type { Random } from '../random';
import { reverberate } from '../reverb';
import { arch, noiseBand, record, tap } from '../voices';

/** Fibres snap one after another, each weaker than the last. */
function crackle(loop: Loop, random: Random, start: number) {
  const pan = random.signed() * 0.6;
  const hz = random.pitch(4600, 11_000);
  let time = start;
  for (let gain = 0.5 + 1.5 * random.size(); gain > 0.4; gain *= random.between(0.55, 0.95)) {
    loop.add(
      tap(random, hz * random.between(0.75, 1.25), random.between(0.002, 0.008)),
      time,
      gain,
      pan,
    );
    time += random.between(0.005, 0.05);
  }
}

/** A pocket of steam bursts, and the log rings with it. */
function pop(loop: Loop, random: Random, time: number) {
  const [gain, pan] = [random.between(0.8, 2.4), random.signed() * 0.5];
  loop.add(tap(random, random.pitch(2200, 4200), 0.007, 0.5), time, gain * 0.8, pan);
  loop.add(tap(random, random.pitch(650, 2200), 0.025, 2.5), time, gain * 0.2, pan);
}

function boilingSap(random: Random) {
  const [seconds, hz] = [random.between(1.5, 4), random.pitch(6000, 9500)];
  const steam = noiseBand(random, 1.6);
  const sputter = random.wander(0.025, 0.2, 1);
  return record(seconds, (time) => steam(hz) * sputter(time) * arch(time / seconds));
}

function settlingEmbers(loop: Loop, random: Random, time: number) {
  const pan = random.signed() * 0.4;
  loop.add(tap(random, 220, 0.12, 2), time, 0.5, pan);
  for (const delay of random.times(40, (age) => 1 - age, 1)) {
    loop.add(
      tap(random, random.pitch(1200, 4500), 0.015, 4),
      time + delay,
      0.7 * random.size(),
      pan,
    );
  }
}

export function hearth(loop: Loop, random: Random) {
  const blaze = random.wander(1.4, 0.45, 1);
  for (const time of random.times(260, blaze)) {
    loop.add(
      tap(random, random.pitch(5000, 12_000), 0.002),
      time,
      0.9 * random.size(),
      random.signed() * 0.7,
    );
  }
  for (const time of random.times(13, blaze)) crackle(loop, random, time);
  for (const time of random.times(1.3, blaze)) pop(loop, random, time);
  for (const time of random.times(0.3))
    loop.add(boilingSap(random), time, 0.07, random.signed() * 0.5);
  for (const time of random.times(0.07)) settlingEmbers(loop, random, time);
  loop.surround(0.085, () => {
    const [draught, flames] = [noiseBand(random, 0.8), noiseBand(random, 0.4)];
    const flutter = random.wander(0.08, 0.6, 1.25);
    return (time) => (draught(110) + 0.18 * flames(380 * flutter(time))) * flutter(time);
  });
  reverberate(loop, random, { size: 0.025, decay: 0.35, brightnessHz: 9000, wet: 0.28 });
}
