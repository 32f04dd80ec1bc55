import { LOOP_SECONDS } from '../format';
import type { Loop } from '../loop';
import type { Random } from '../random';
import { reverberate } from '../reverb';
import { arch, bubble, noiseBand, record, surge, tap } from '../voices';

/** The same pace as the picture's waves. */
const SECONDS_BETWEEN_WAVES = 8;

/** Moving water, whose pitch glides as it goes. */
function rush(random: Random, fromHz: number, toHz: number, attack: number, seconds: number) {
  const water = noiseBand(random, 0.42);
  const churn = random.wander(0.09, 0.7, 1.15);
  return record(
    seconds,
    (time) =>
      water(fromHz * (toHz / fromHz) ** (time / seconds)) *
      surge(time, attack, seconds) *
      churn(time),
  );
}

/** The swell rises, then its crest falls piece by piece along the beach. */
function breaker(loop: Loop, random: Random, time: number, strength: number) {
  const side = Math.sign(random.signed());
  loop.add(rush(random, 220, 520, 2.2, 4.5), time - 2, 0.4 * strength, side * 0.3);
  for (let along = 0; along <= 1; along += 0.25) {
    const crash = rush(random, random.pitch(420, 950), 1500, random.between(0.3, 0.8), 4);
    loop.add(
      crash,
      time + along * 1.3,
      strength * random.between(0.4, 0.65),
      side * (0.8 - 1.6 * along),
    );
  }
}

/** Foam runs up the sand and fizzes out. */
function swash(loop: Loop, random: Random, time: number, strength: number) {
  const seconds = 6;
  const fizzing = (age: number) => surge(age, 1.8, seconds);
  for (const pan of [-0.7, 0.7]) {
    loop.add(
      rush(random, 1900, 6500, 1.2, seconds),
      time + random.between(0, 0.5),
      0.33 * strength ** 2,
      pan,
    );
  }
  for (const age of random.times(700, fizzing, seconds)) {
    loop.add(
      bubble(random, random.pitch(1500, 9000)),
      time + age,
      0.45 * strength ** 2 * random.size(),
      random.signed(),
    );
  }
}

/** The water drains back, rolling small stones. */
function backwash(loop: Loop, random: Random, time: number, strength: number) {
  const seconds = 4;
  loop.add(rush(random, 2600, 700, 1.5, seconds), time, 0.1 * strength, 0);
  for (const age of random.times(110, (elapsed) => arch(elapsed / seconds), seconds)) {
    loop.add(
      tap(random, random.pitch(1500, 5000), 0.01, 3),
      time + age,
      1.2 * strength * random.size(),
      random.signed(),
    );
  }
}

export function shore(loop: Loop, random: Random) {
  for (let due = 0; due < LOOP_SECONDS; due += SECONDS_BETWEEN_WAVES) {
    const time = due + random.between(-1.6, -0.3);
    const strength = random.between(0.5, 1.15);
    breaker(loop, random, time, strength);
    swash(loop, random, time + 1, strength);
    backwash(loop, random, time + 4, strength);
  }
  for (const time of random.times(9)) {
    loop.add(bubble(random, random.pitch(400, 1400)), time, 0.14 * random.size(), random.signed());
  }
  loop.surround(0.085, () => {
    const farSurf = noiseBand(random, 0.3);
    const heave = random.wander(2.5, 0.7, 1.2);
    return (time) => farSurf(330) * heave(time);
  });
  reverberate(loop, random, { size: 0.12, decay: 1, brightnessHz: 5000, wet: 0.2 });
}
