import { Filter } from './filter';
import { LOOP_SAMPLES, toSamples } from './format';
import type { Loop } from './loop';
import type { Random } from './random';

const ECHO_PATHS = 16;

interface Space {
  /** The longest single echo, in seconds. */
  size: number;
  /** Seconds to fall by 60 dB. */
  decay: number;
  brightnessHz: number;
  wet: number;
}

/** Adds the echoes of a space to a loop, from delay lines that all feed one another. */
export function reverberate(loop: Loop, random: Random, space: Space) {
  const paths = Array.from({ length: ECHO_PATHS }, (_, index) => {
    const seconds = space.size * random.between(0.15, 1);
    return {
      line: new Float32Array(toSamples(seconds)),
      loss: 10 ** ((-3 * seconds) / space.decay),
      air: new Filter(),
      side: index % 2 ? ('left' as const) : ('right' as const),
      polarity: index % 4 < 2 ? 1 : -1,
      echo: 0,
    };
  });
  const dry = { left: loop.left.slice(), right: loop.right.slice() };
  const echoGain = space.wet / Math.sqrt(ECHO_PATHS);

  // Starts before the loop's end, so that its last events echo on into its first moments.
  const leadIn = toSamples(space.decay * 2);
  for (let step = 0; step < leadIn + LOOP_SAMPLES; step++) {
    const at = (step - leadIn + LOOP_SAMPLES) % LOOP_SAMPLES;
    let scattered = 0;
    for (const path of paths) {
      path.echo =
        path.loss * path.air.lowPass(path.line[step % path.line.length]!, space.brightnessHz);
      scattered += (2 * path.echo) / ECHO_PATHS;
    }
    for (const { line, side, polarity, echo } of paths) {
      line[step % line.length] = dry[side][at]! * polarity + echo - scattered;
      if (step >= leadIn) loop[side][at]! += echo * echoGain;
    }
  }
}
