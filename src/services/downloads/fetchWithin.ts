import { ApiError } from '../apiError';

/** A download may take as long as it needs, while bytes keep coming. */
const SILENCE_MS = 30_000;

interface Limits {
  maxBytes: number;
  cancel: AbortSignal;
  headers?: Record<string, string>;
}

async function readWithin(response: Response, maxBytes: number, onChunk: () => void) {
  const reader = response.body?.getReader();
  const bytes = new Uint8Array(maxBytes);
  let length = 0;
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    if (length + chunk.value.length > maxBytes) return null;
    bytes.set(chunk.value, length);
    length += chunk.value.length;
    onChunk();
  }
  return bytes.subarray(0, length);
}

/** `bytes` is null unless the answer is a 200 that fits. No redirect is followed. */
export async function fetchWithin(url: string, { maxBytes, cancel, headers }: Limits) {
  const request = new AbortController();
  const giveUp = () => request.abort();
  let deadline: ReturnType<typeof setTimeout> | undefined;
  function keepWaiting() {
    clearTimeout(deadline);
    deadline = setTimeout(giveUp, SILENCE_MS);
  }

  try {
    keepWaiting();
    const response = await fetch(url, {
      headers,
      signal: AbortSignal.any([request.signal, cancel]),
      credentials: 'omit',
      redirect: 'error',
      cache: 'no-store',
    });
    const { status } = response;
    const bytes = status === 200 ? await readWithin(response, maxBytes, keepWaiting) : null;
    if (status === 200 && !bytes) giveUp();
    return { status, bytes, etag: response.headers.get('ETag') };
  } catch {
    throw new ApiError(request.signal.aborted ? 'late' : 'unreachable');
  } finally {
    clearTimeout(deadline);
  }
}
