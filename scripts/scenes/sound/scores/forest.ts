import type { Loop } from '../loop';
import type { Random } from '../random';
import { reverberate } from '../reverb';
import { type Bird, perch } from '../singing';
import { blackbird, chaffinch, cuckoo, greatTit, robin, willowWarbler, woodPigeon } from '../songs';
import { noiseBand, tap } from '../voices';

const NEAR_BIRDS: Bird[] = [
  { song: blackbird, distance: 1.15, pan: -0.45, turns: 5 },
  { song: robin, distance: 1.7, pan: 0.6, turns: 5 },
  { song: chaffinch, distance: 1, pan: 0.2, turns: 3 },
  { song: willowWarbler, distance: 2.2, pan: -0.75, turns: 3 },
];

const FAR_BIRDS: Bird[] = [
  { song: greatTit, distance: 5, pan: 0.85, turns: 4 },
  { song: blackbird, distance: 9, pan: 0.7, turns: 8 },
  { song: chaffinch, distance: 8, pan: -0.85, turns: 5 },
  { song: robin, distance: 10, pan: -0.2, turns: 8 },
  { song: willowWarbler, distance: 11, pan: 0.35, turns: 5 },
  { song: woodPigeon, distance: 18, pan: -0.6, turns: 2 },
  { song: cuckoo, distance: 10, pan: 0.5, turns: 1 },
];

const WOOD = { size: 0.13, decay: 1.6, brightnessHz: 7500 };

export function forest(loop: Loop, random: Random) {
  // The far birds pass through the wood's echo twice, so that more of their sound is echo.
  for (const bird of FAR_BIRDS) perch(loop, random, bird);
  reverberate(loop, random, { ...WOOD, wet: 0.7 });
  for (const bird of NEAR_BIRDS) perch(loop, random, bird);

  const breeze = random.wander(4, 0.4, 1);
  for (const time of random.times(220, breeze)) {
    const leaf = tap(random, random.pitch(1500, 7000), 0.03);
    loop.add(leaf, time, 0.03 * breeze(time) * random.size(), random.signed());
  }
  loop.surround(0.015, () => {
    const [air, canopy] = [noiseBand(random, 0.8), noiseBand(random, 0.5)];
    return (time) => air(130) + 0.5 * canopy(950) * breeze(time);
  });
  reverberate(loop, random, { ...WOOD, wet: 0.24 });
}
