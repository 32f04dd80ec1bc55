import { LOOP_SECONDS } from '../format';
import type { Loop } from '../loop';
import type { Random } from '../random';
import { reverberate } from '../reverb';
import { bubble, noiseBand, tap } from '../voices';

const SURFACES = {
  farWater: { perSecond: 2400, lowHz: 900, highHz: 11_000, seconds: 0.004, gain: 0.75 },
  nearWater: { perSecond: 130, lowHz: 5500, highHz: 11_000, seconds: 0.006, gain: 2.7 },
  leaves: { perSecond: 150, lowHz: 600, highHz: 3200, seconds: 0.014, gain: 1.7 },
  lilyPads: { perSecond: 70, lowHz: 200, highHz: 700, seconds: 0.035, gain: 1.4 },
};

/** Water that gathers on a branch and falls at a loose pace, always near one pitch. */
function drip(loop: Loop, random: Random, pan: number) {
  const hz = random.pitch(700, 1500);
  const pace = random.between(1.3, 3.2);
  for (
    let time = random.between(0, pace);
    time < LOOP_SECONDS;
    time += pace * random.between(0.6, 1.5)
  ) {
    const gain = random.between(0.4, 1.2);
    loop.add(tap(random, 3500, 0.005), time, gain, pan);
    loop.add(bubble(random, hz * random.between(0.8, 1.25)), time + 0.012, gain, pan);
  }
}

export function rain(loop: Loop, random: Random) {
  const shower = random.wander(5, 0.25, 1);
  for (const { perSecond, lowHz, highHz, seconds, gain } of Object.values(SURFACES)) {
    for (const time of random.times(perSecond, shower)) {
      const drop = tap(random, random.pitch(lowHz, highHz), seconds, random.between(0.8, 2.2));
      loop.add(drop, time, gain * random.size(), random.signed());
    }
  }
  for (const time of random.times(30, shower)) {
    loop.add(bubble(random, random.pitch(1300, 6500)), time, 0.9 * random.size(), random.signed());
  }
  for (const pan of [-0.8, -0.35, 0.6]) drip(loop, random, pan);
  loop.surround(0.2, () => {
    const [hills, woods] = [noiseBand(random, 0.7), noiseBand(random, 0.3)];
    return (time) => (hills(130) + woods(1100)) * shower(time);
  });
  reverberate(loop, random, { size: 0.07, decay: 0.7, brightnessHz: 8000, wet: 0.3 });
}
