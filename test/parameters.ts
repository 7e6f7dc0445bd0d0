import { getEvent } from '../src/data/events';
import { resolveScoringParameters } from '../src/data/resolveScoringParameters';

export function getRowParameters({ eventId = 'decathlon-men', age, editionId = 'wma-2023' } = {}) {
  return resolveScoringParameters(getEvent(eventId), age ? { age, editionId } : null);
}

export function getParameters(disciplineId, options) {
  return getRowParameters(options).find(({ discipline }) => discipline.id === disciplineId);
}
