export const SAMPLE_RATE = 48_000;
export const AAC_FRAME = 1024;

/** 64 seconds. A whole number of AAC frames, or a decoder would pad the last one with silence. */
export const LOOP_SAMPLES = 3000 * AAC_FRAME;
export const LOOP_SECONDS = LOOP_SAMPLES / SAMPLE_RATE;

/** Leaves room for the peaks of a crackling fire, which lie far above its loudness. */
export const TARGET_LUFS = -23;

export const toSamples = (seconds: number) => Math.round(seconds * SAMPLE_RATE);

/** How samples are piped to and from ffmpeg. */
export const RAW_STEREO = ['-f', 'f32le', '-ar', SAMPLE_RATE, '-ac', 2];
