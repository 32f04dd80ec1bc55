import { Refusal } from '../errors';
import { parseJson } from '../json';
import type { TextFile } from './archive';

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** JSON that UTF-8 can hold. Not every Hermes escapes half an emoji by itself. */
export const writeJson = (value: unknown, indent?: number) =>
  JSON.stringify(value, null, indent).replace(SURROGATES, (found) =>
    found.length === 2 ? found : `\\u${found.charCodeAt(0).toString(16)}`,
  );

export function readJson(file: TextFile): unknown {
  const value = parseJson(file.text());
  if (value === undefined) throw new Refusal(`${file.path} is cut short or isn't valid JSON.`);
  return value;
}
