import { BACKUP_FORMAT } from './Backup';
import { ImportError } from './ImportError';

const MAX_DEPTH = 32;

function decodeText(bytes: Uint8Array): string {
  try {
    // `stream` tolerates a file cut inside a character, so that it is reported as malformed.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new ImportError('not-utf8');
  }
}

/** Scans the text, because parsing deep nesting takes seconds or overflows the stack. */
function exceedsMaxDepth(text: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length && depth <= MAX_DEPTH; index += 1) {
    const character = text[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === '[' || character === '{')) depth += 1;
    else if (!isInString && (character === ']' || character === '}')) depth -= 1;
  }
  return depth > MAX_DEPTH;
}

/** Parses UTF-8 JSON, with or without a byte order mark. Throws `ImportError`. */
export function parseJsonFile(bytes: Uint8Array): unknown {
  const text = decodeText(bytes).trim();
  if (text === '') throw new ImportError('empty');
  if (exceedsMaxDepth(text)) throw new ImportError('too-deep');

  try {
    return JSON.parse(text);
  } catch {
    const resemblesExport = text.startsWith('{') || text.includes(`"${BACKUP_FORMAT}"`);
    throw new ImportError(resemblesExport ? 'malformed' : 'foreign');
  }
}
