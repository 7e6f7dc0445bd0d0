import type { Collection } from '../defineCollection';
import { competitionCollections } from './competitions';
import { profileCollections } from './profile';
import { recordCollections } from './records';
import { scorecardCollections } from './scorecards';
import { timerCollections } from './timers';
import { trainingCollections } from './training';

const definitions = {
  ...profileCollections,
  ...scorecardCollections,
  ...competitionCollections,
  ...recordCollections,
  ...trainingCollections,
  ...timerCollections,
};

export type CollectionName = keyof typeof definitions;

export type CollectionValues = {
  [Name in CollectionName]: (typeof definitions)[Name] extends Collection<infer T> ? T : never;
};

export const collections: { [Name in CollectionName]: Collection<CollectionValues[Name]> } =
  definitions;

export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];
