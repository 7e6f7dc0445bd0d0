import compact from 'lodash/compact';
import * as v from 'valibot';
import { collections, type CollectionName, type CollectionValues } from '../collections';
import { exceedsValueLimit } from '../createRepository';
import { NewerVersionError, parseEnvelope, serializeEnvelope } from '../envelope';
import { ImportError } from './ImportError';

/** A failed union nests the issue of each of its options. */
function flattenIssue(issue: v.BaseIssue<unknown>): v.BaseIssue<unknown>[] {
  return [issue, ...(issue.issues ?? []).flatMap(flattenIssue)];
}

function toImportError(error: unknown, collectionName: CollectionName): ImportError {
  if (error instanceof NewerVersionError) return new ImportError('newer-version');
  if (!v.isValiError(error)) return new ImportError('invalid-record', { collectionName });

  const [issue] = error.issues;
  const path = compact([collectionName, v.getDotPath(issue)]).join('.');
  const details = { collectionName, path };

  // collections/fields.ts defines these messages.
  if (issue.message === 'duplicate id') return new ImportError('duplicate-id', details);
  const eventIssue = flattenIssue(issue).find(({ message }) => message === 'unknown eventId');
  return eventIssue
    ? new ImportError('unknown-event', { ...details, eventId: String(eventIssue.input) })
    : new ImportError('invalid-record', details);
}

function checkSize(text: string, collectionName: CollectionName) {
  if (exceedsValueLimit(text)) throw new ImportError('collection-too-large', { collectionName });
}

function parseValue<Name extends CollectionName>(name: Name, envelope: unknown) {
  try {
    return parseEnvelope(collections[name], envelope);
  } catch (error) {
    throw toImportError(error, name);
  }
}

/** Migrates and validates one collection of an export. Throws `ImportError`. */
export function parseCollection<Name extends CollectionName>(
  name: Name,
  envelope: unknown,
): CollectionValues[Name] {
  checkSize(JSON.stringify(envelope), name);
  const value = parseValue(name, envelope);
  // A migration can make the value larger than it is in the file.
  checkSize(serializeEnvelope(collections[name], value), name);
  return value;
}
