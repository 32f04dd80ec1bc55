import type { Random } from './random';

/** The start of a glide, the point it bends towards, and its end. */
type Contour = readonly [number, number, number];

export interface Note {
  pitch: Contour;
  seconds: number;
  rest: number;
  warbleHz?: number;
  gain?: number;
}

export type Song = (random: Random) => Note[];

const LEVEL: Contour = [1, 1.03, 0.98];
const FALLING: Contour = [1.35, 0.95, 0.8];
const RISING: Contour = [0.8, 0.9, 1.2];
const ARCHED: Contour = [0.85, 1.5, 0.7];

function note(hz: number, [from, via, to]: Contour, seconds: number, rest: number): Note {
  return { pitch: [hz * from, hz * via, hz * to], seconds, rest };
}

const repeat = (times: number, notes: (index: number) => Note | Note[]) =>
  Array.from({ length: times }, (_, index) => notes(index)).flat();

function improvise(random: Random, hz: number, seconds: number, warbleChance: number): Note {
  const contour = [
    random.pitch(0.85, 1.15),
    random.pitch(0.75, 1.35),
    random.pitch(0.85, 1.2),
  ] as const;
  const warbleHz = random.next() < warbleChance ? random.between(35, 95) : undefined;
  return { ...note(hz, contour, seconds, random.between(0.02, 0.07)), warbleHz };
}

/** Low fluted notes, then a thin twitter. */
export const blackbird: Song = (random) => [
  ...repeat(random.count(4, 7), () =>
    improvise(random, random.pitch(1600, 2800), random.between(0.1, 0.32), 0.2),
  ),
  ...repeat(random.count(2, 5), () => ({
    ...improvise(random, random.pitch(4000, 7000), random.between(0.05, 0.12), 0.7),
    gain: 0.45,
  })),
];

/** Long high notes between tumbling runs. */
export const robin: Song = (random) =>
  repeat(random.count(4, 6), (index) => {
    if (index % 2 === 0)
      return {
        ...improvise(random, random.pitch(5800, 7600), random.between(0.15, 0.35), 0.4),
        gain: 0.75,
      };
    const figure = repeat(2, () =>
      improvise(random, random.pitch(2800, 5000), random.between(0.03, 0.08), 0),
    );
    return repeat(random.count(2, 4), () => figure);
  });

/** Three trills, each lower than the last, and a flourish. */
export const chaffinch: Song = (random) => [
  ...repeat(random.count(4, 6), () => note(5000, RISING, 0.06, 0.055)),
  ...repeat(random.count(5, 8), () => note(4100, FALLING, 0.05, 0.035)),
  ...repeat(random.count(3, 6), () => note(3100, FALLING, 0.045, 0.025)),
  note(3600, RISING, 0.08, 0.02),
  { ...note(3900, ARCHED, 0.22, 0), warbleHz: 85 },
];

/** Two notes, like a see-saw. */
export const greatTit: Song = (random) => {
  const hz = random.pitch(3300, 3700);
  return repeat(random.count(3, 6), () => [
    note(hz * 1.36, LEVEL, 0.1, 0.05),
    note(hz, LEVEL, 0.14, 0.11),
  ]);
};

/** A cascade that slows as it falls. */
export const willowWarbler: Song = (random) =>
  repeat(random.count(13, 17), (index) =>
    note(5300 * 0.96 ** index, index % 8 < 4 ? RISING : FALLING, 0.07 + index * 0.005, 0.055),
  );

export const woodPigeon: Song = (random) =>
  repeat(random.count(2, 3), () => [
    note(440, LEVEL, 0.25, 0.08),
    note(490, LEVEL, 0.55, 0.12),
    note(460, LEVEL, 0.35, 0.35),
    note(440, LEVEL, 0.22, 0.08),
    note(430, LEVEL, 0.3, 0.4),
  ]);

export const cuckoo: Song = (random) =>
  repeat(random.count(3, 5), () => [note(700, LEVEL, 0.16, 0.17), note(560, LEVEL, 0.28, 0.85)]);

/** One soft whistle, again and again. */
export const scopsOwl: Song = (random) =>
  repeat(random.count(3, 5), () => note(1220, [1.15, 0.92, 1], 0.26, 2.6));
