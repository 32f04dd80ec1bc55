// Makes the breathing tones in assets/tones. Needs ffmpeg: npx tsx scripts/tones.ts
import { execFileSync } from 'node:child_process';

const RATE = 44_100;
const ATTACK_SECONDS = 0.025;
const NOTE_GAP_SECONDS = 0.22;
const [E4, A4, C_SHARP5, E5, A5] = [329.63, 440, 554.37, 659.26, 880];

// A soft bell: the slightly detuned twin makes it shimmer, and the overtones die first.
const PARTIALS = [
  { ratio: 1, level: 1 },
  { ratio: 1.004, level: 0.3 },
  { ratio: 2, level: 0.22 },
  { ratio: 3.01, level: 0.06 },
];

interface Tone {
  notes: number[];
  seconds: number;
  peak: number;
}

// Told apart by shape as well as pitch: rising, one high note, falling, one low note.
// A phase can come round again after two seconds, so its tone is shorter than that.
const TONES: Record<string, Tone> = {
  inhale: { notes: [A4, E5], seconds: 1.8, peak: 0.45 },
  hold1: { notes: [A5], seconds: 0.7, peak: 0.2 },
  exhale: { notes: [A4, E4], seconds: 1.8, peak: 0.5 },
  hold2: { notes: [E4], seconds: 0.7, peak: 0.35 },
  end: { notes: [A4, C_SHARP5, E5, A5], seconds: 3.6, peak: 0.45 },
};

function bell(pitch: number, age: number, ringSeconds: number) {
  if (age < 0) return 0;
  const sound = PARTIALS.reduce(
    (sum, { ratio, level }) =>
      sum +
      level *
        Math.sin(2 * Math.PI * pitch * ratio * age) *
        Math.exp((-4 * ratio * age) / ringSeconds),
    0,
  );
  return sound * Math.min(1, age / ATTACK_SECONDS);
}

function synthesise({ notes, seconds, peak }: Tone) {
  const samples = Float32Array.from({ length: Math.round(seconds * RATE) }, (_, at) => {
    const time = at / RATE;
    const fadeOut = Math.min(1, (4 * (seconds - time)) / seconds);
    const struck = notes.map((pitch, order) =>
      bell(pitch, time - order * NOTE_GAP_SECONDS, seconds),
    );
    return fadeOut * struck.reduce((sum, each) => sum + each);
  });
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / loudest);
}

const ENCODE = `-y -v error -f f32le -ar ${RATE} -ac 1 -i - -c:a aac -b:a 64k -bitexact -movflags +faststart`;

for (const [name, tone] of Object.entries(TONES)) {
  execFileSync('ffmpeg', [...ENCODE.split(' '), `assets/tones/${name}.m4a`], {
    input: synthesise(tone),
  });
}
