import memoize from 'lodash/memoize';
import type { Profile } from '../../domain/profile';
import { getSubjectId, type Comparator } from '../../domain/records/performances';
import { isTotal, type Performance } from '../../domain/records/types';
import type { Formula } from '../../domain/scoring/formula';
import { correctHandTime } from '../../domain/scoring/scoreMark';
import { getDiscipline } from '../disciplines';
import { getEvent } from '../events';
import { getFormula } from '../formulas';
import { findMarkEquipment, getMarkSeriesKey, getRecordEvent, type MarkContext } from './equipment';

/** Returns undefined if the mark's event does not include its discipline. */
function findMarkFormula(context: MarkContext, profile: Profile): Formula | undefined {
  const { rows } = getRecordEvent(context, profile);
  const row = rows.find(({ disciplineId }) => disciplineId === context.disciplineId);
  return row && getFormula(row.formulaId);
}

export function createComparator(profile: Profile): Comparator {
  function getSeriesKey(performance: Performance): string {
    if (!isTotal(performance)) return getMarkSeriesKey(performance, profile);
    const { eventId, ageGroup, isAgeGraded } = performance;
    const rowKeys = getEvent(eventId).rows.map(({ disciplineId }) =>
      getMarkSeriesKey({ disciplineId, ageGroup, eventId }, profile),
    );
    return [eventId, isAgeGraded, ...rowKeys].join();
  }

  function getCacheKey(performance: Performance): string {
    const isAgeGraded = isTotal(performance) && performance.isAgeGraded;
    return [
      getSubjectId(performance),
      performance.eventId,
      performance.ageGroup,
      isAgeGraded,
    ].join();
  }

  function getRating(performance: Performance): number {
    if (isTotal(performance)) return performance.total;
    const { disciplineId, mark, isHandTimed } = performance;
    const discipline = getDiscipline(disciplineId);
    if (discipline.kind !== 'track') return mark;
    if (!isHandTimed) return -mark;

    const equipment = findMarkEquipment(performance, profile);
    const formula = findMarkFormula(performance, profile);
    return -correctHandTime(mark, { discipline, equipment, formula }, isHandTimed);
  }

  return { getSeriesKey: memoize(getSeriesKey, getCacheKey), getRating };
}
