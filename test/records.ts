import uniqueId from 'lodash/uniqueId';
import { createComparator } from '../src/data/records/comparator';
import { DEFAULT_PROFILE } from '../src/domain/profile';

export const comparator = createComparator(DEFAULT_PROFILE);

function createPerformance() {
  return { id: uniqueId('record-'), date: '2026-06-01', ageGroup: 'Senior', eventId: null };
}

export function createBest(disciplineId, mark, fields = {}) {
  return { ...createPerformance(), disciplineId, mark, type: 'PB', venue: '', ...fields };
}

export function createResult(disciplineId, mark, fields = {}) {
  return { ...createPerformance(), disciplineId, mark, competition: '', ...fields };
}

export function createTotal(total, fields = {}) {
  return {
    ...createPerformance(),
    eventId: 'decathlon-men',
    total,
    isAgeGraded: false,
    competition: '',
    ...fields,
  };
}

export function createMedication(name, startDate, endDate, fields = {}) {
  return { id: name, kind: 'medication', name, dose: '', startDate, endDate, notes: '', ...fields };
}

export function createScheduledCompetition(name, date, eventId = null) {
  return { id: name, name, date, eventId, location: '' };
}
