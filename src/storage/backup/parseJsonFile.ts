import isObject from 'lodash/isObject';
import { ImportError } from './ImportError';

const MAX_DEPTH = 32;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('not-utf8');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    // Hermes throws RangeError when its parser reaches its own nesting limit.
    if (error instanceof RangeError) throw new ImportError('too-deep');
    throw new ImportError(text.startsWith('{') ? 'truncated' : 'foreign');
  }
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (!isObject(value)) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Parses UTF-8 JSON, with or without a byte order mark. Throws `ImportError`. */
export function parseJsonFile(bytes: Uint8Array): unknown {
  const text = decodeText(bytes).trim();
  if (text === '') throw new ImportError('empty');

  const json = parseJson(text);
  if (exceedsDepth(json, MAX_DEPTH)) throw new ImportError('too-deep');
  return json;
}
