import { LOOP_SECONDS } from '../format';
import type { Loop } from '../loop';
import type { Random } from '../random';
import { reverberate } from '../reverb';
import { arch, noiseBand, record, tap } from '../voices';

const GUSTS = 8;

/** A gust crosses from left to right. The faster the air, the higher every part of it sounds. */
function gust(loop: Loop, random: Random, start: number) {
  const seconds = random.between(8, 13);
  const strength = random.between(0.55, 1);
  const cragHz = random.pitch(230, 380);
  const eddies = random.wander(0.8, 0.78, 1.1);
  const speedAt = (time: number) => strength * arch((time / seconds) ** 0.8) * eddies(time);

  for (const pan of [-0.8, 0, 0.8]) {
    const [air, needles] = [noiseBand(random, 0.7), noiseBand(random, 0.35)];
    const [moan, whistle] = [noiseBand(random, 11), noiseBand(random, 20)];
    const passing = record(seconds, (time) => {
      const speed = speedAt(time);
      const howlHz = cragHz * (0.65 + 0.6 * speed);
      const onlyWhenFast = 0.18 * whistle(howlHz * 2.1) + 0.085 * needles(1200 + 900 * speed);
      return speed * (air(115 + 100 * speed) + 0.36 * moan(howlHz) + speed * onlyWhenFast);
    });
    loop.add(passing, start + pan * 0.7, 1, pan);
  }
  for (const time of random.times(500, speedAt, seconds)) {
    const grassBlade = tap(random, random.pitch(2500, 7000), 0.025);
    loop.add(grassBlade, start + time, 0.065 * speedAt(time) * random.size(), random.signed());
  }
}

export function wind(loop: Loop, random: Random) {
  for (let index = 0; index < GUSTS; index++) {
    gust(loop, random, ((index + random.between(-0.6, 0)) * LOOP_SECONDS) / GUSTS);
  }
  loop.surround(0.32, () => {
    const [valley, meadow] = [noiseBand(random, 0.75), noiseBand(random, 0.25)];
    const breath = random.wander(2, 0.8, 1.2);
    return (time) => (valley(130 * breath(time)) + 0.08 * meadow(1500)) * breath(time);
  });
  reverberate(loop, random, { size: 0.25, decay: 2.5, brightnessHz: 2500, wet: 0.35 });
}
