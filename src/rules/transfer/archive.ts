import JSZip from 'jszip';
import { messageOf, Refusal } from '../errors';
import { shareOut, type Pace } from './pace';

export const SIZE_LIMIT_MB = 200;

export interface RawFile {
  name: string;
  bytes: Uint8Array;
}

export interface TextFile {
  path: string;
  /** Without its folders, in lower case. */
  name: string;
  size: number;
  text(): string;
}

type Stream = JSZip.JSZipStreamHelper<Uint8Array>;

// JSZip documents this method, but its types leave it out.
type ZipEntry = JSZip.JSZipObject & { internalStream(type: 'uint8array'): Stream };

// Names that begin with a dot are the shadows that macOS adds to a ZIP.
const TEXT_PATH = /(^|[/\\])[^./\\][^/\\]*\.(csv|json)$/i;

export function checkSize(name: string, bytes: number) {
  if (bytes > SIZE_LIMIT_MB * 1e6) {
    throw new Refusal(
      `${name} is too large: the limit is ${SIZE_LIMIT_MB} MB, packed or unpacked. If it holds photos or video, export it again without them.`,
    );
  }
}

function joined(parts: Uint8Array[]) {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

// JSZip waits with setImmediate, which on a phone is a microtask: only a pause lets the screen paint.
const drain = (stream: Stream, pace: Pace, onBytes?: (count: number) => void) =>
  new Promise<Uint8Array[]>((resolve, reject) => {
    const parts: Uint8Array[] = [];
    stream
      .on('data', (part, { percent }) => {
        try {
          onBytes?.(part.length);
          parts.push(part);
          const turn = pace(percent / 100);
          if (turn) stream.pause();
          turn?.then(() => stream.resume(), reject);
        } catch (error) {
          stream.pause();
          reject(error);
        }
      })
      .on('error', reject)
      .on('end', () => resolve(parts))
      .resume();
  }).then(joined);

/** A ZIP of UTF-8 files, each given as the pieces of its text. */
export function pack(files: [name: string, pieces: string[]][], pace: Pace) {
  const zip = new JSZip();
  const encoder = new TextEncoder();
  for (const [name, pieces] of files) {
    zip.file(name, joined(pieces.map((piece) => encoder.encode(piece))));
  }
  const fastest = { compression: 'DEFLATE', compressionOptions: { level: 1 } } as const;
  return drain(zip.generateInternalStream({ type: 'uint8array', ...fastest }), pace);
}

function textFile(path: string, bytes: Uint8Array): TextFile {
  let text: string | undefined;
  return {
    path,
    name: path.replace(/^.*[/\\]/, '').toLowerCase(),
    size: bytes.length,
    text() {
      try {
        return (text ??= new TextDecoder('utf-8', { fatal: true }).decode(bytes));
      } catch (cause) {
        throw new Refusal(
          `${path} isn't UTF-8 text. If it comes from a spreadsheet, save it again as "CSV UTF-8".`,
          { cause },
        );
      }
    },
  };
}

async function unzip({ name, bytes }: RawFile, pace: Pace) {
  const zip = await JSZip.loadAsync(bytes);
  const files: TextFile[] = [];
  let unpacked = 0;
  const count = (more: number) => checkSize(name, (unpacked += more));
  for (const [entry, ownPace] of shareOut(zip.file(TEXT_PATH) as ZipEntry[], pace)) {
    const content = await drain(entry.internalStream('uint8array'), ownPace, count);
    files.push(textFile(entry.name, content));
  }

  // JSZip compares checksums only by unpacking a whole ZIP, however large. So that comes after the
  // count, and without the media.
  const media = zip.filter((path, entry) => !entry.dir && !TEXT_PATH.test(path));
  for (const entry of media) zip.remove(entry.name);
  const textOnly = media.length
    ? await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' })
    : bytes;
  await JSZip.loadAsync(textOnly, { checkCRC32: true });
  return files;
}

/** The CSV and JSON files in a ZIP, or the file itself when it is no ZIP. */
export async function unpack(file: RawFile, pace: Pace): Promise<TextFile[]> {
  const isZip = String.fromCharCode(...file.bytes.subarray(0, 2)) === 'PK';
  if (!isZip && !/\.zip$/i.test(file.name)) return [textFile(file.name, file.bytes)];
  try {
    return await unzip(file, pace);
  } catch (cause) {
    if (cause instanceof Refusal) throw cause;
    const fault = /encrypted/i.test(messageOf(cause))
      ? 'has a password. Unpack it, and zip it again without one.'
      : 'is damaged or incomplete. Copy or export it again.';
    throw new Refusal(`${file.name} ${fault}`, { cause });
  }
}
