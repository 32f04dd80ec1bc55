import { ffmpeg } from '../ffmpeg';

/** Integrated loudness and true peak by EBU R 128, of the input that `inputOptions` name. */
export async function measureLoudness(inputOptions: (string | number)[], input?: Uint8Array[]) {
  const { log } = await ffmpeg(
    [inputOptions, ['-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-']],
    input,
  );
  const summary = log.slice(log.lastIndexOf('Summary:'));
  return {
    lufs: Number(/I:\s+(\S+) LUFS/.exec(summary)?.[1]),
    peakDb: Number(/Peak:\s+(\S+) dBFS/.exec(summary)?.[1]),
  };
}
