import * as v from 'valibot';
import { getSchemaVersion, type Collection } from './defineCollection';

const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.unknown(),
});

/** The stored form of a collection. */
export type Envelope = v.InferOutput<typeof envelopeSchema>;

export class NewerVersionError extends Error {}

export function createEnvelope<T>(collection: Collection<T>, data: T): Envelope {
  return { version: getSchemaVersion(collection), data };
}

export function serializeEnvelope<T>(collection: Collection<T>, data: T): string {
  return JSON.stringify(createEnvelope(collection, data));
}

/** Migrates and validates `envelope`. Throws `NewerVersionError` or `ValiError`. */
export function parseEnvelope<T>(collection: Collection<T>, envelope: unknown): T {
  const { version, data } = v.parse(envelopeSchema, envelope);
  const schemaVersion = getSchemaVersion(collection);
  if (version > schemaVersion) {
    throw new NewerVersionError(`version ${version} is newer than schema version ${schemaVersion}`);
  }

  const pendingMigrations = collection.migrations?.slice(version - 1) ?? [];
  const migratedData = pendingMigrations.reduce((current, migrate) => migrate(current), data);
  return v.parse(collection.schema, migratedData, { abortEarly: true });
}
