/** A feature is known by its hash, so the model holds no words. */
const FEATURE_BITS = 23;

export const FEATURE_COUNT = 2 ** FEATURE_BITS;

const { imul } = Math;

/** Folds one more number into a hash. The order counts. */
export function mix(hash: number, next: number): number {
  const mixed = imul(imul(hash, 31) ^ next, 0x9e3779b1);
  return mixed ^ (mixed >>> 15);
}

export function hashOf(text: string): number {
  let hash = 1;
  for (let at = 0; at < text.length; at += 1) hash = mix(hash, text.charCodeAt(at));
  return hash;
}

export const featureOf = (kind: number, hash: number) => mix(hash, kind) >>> (32 - FEATURE_BITS);
