import uniq from 'lodash/uniq';
import { getDiscipline } from '../../../data/disciplines';
import {
  findMarkEquipment,
  getMainEvent,
  getRecordEvent,
  type MarkContext,
} from '../../../data/records/equipment';
import { findMarkPoints } from '../../../data/records/scoring';
import type { CombinedEvent } from '../../../domain/events/types';
import { formatEntry } from '../../../domain/marks/formatMark';
import { findImperialText } from '../../../domain/marks/imperial';
import type { Profile } from '../../../domain/profile';
import { isMastersGroup } from '../../../domain/records/ageGroups';
import type { Progression } from '../../../domain/records/progression';
import {
  isBest,
  isTotal,
  type Best,
  type HistoryResult,
  type Performance,
} from '../../../domain/records/types';
import { t } from '../../../i18n';
import { formatEquipment, formatRowName } from '../../../i18n/formatEquipment';
import { formatDate, joinDetails } from '../../../i18n/formatText';

/** Formats the age group as "U18", "Senior" or "M50". */
export function formatAgeGroup(
  context: Pick<Performance, 'ageGroup' | 'eventId'>,
  profile: Profile,
): string {
  const event = getRecordEvent(context, profile);
  const { ageGroup } = context;
  if (isMastersGroup(ageGroup)) return t(`records.ageGroups.${event.sex}`, { age: ageGroup });
  return ageGroup ?? event.ageGroup;
}

/** Returns the discipline's name, with the race distance of the age group. */
export function formatDisciplineName(context: MarkContext, profile: Profile): string {
  const equipment = findMarkEquipment(context, profile);
  return formatRowName({ discipline: getDiscipline(context.disciplineId), equipment });
}

export function formatMarkEquipment(context: MarkContext, profile: Profile): string | null {
  const equipment = findMarkEquipment(context, profile);
  return equipment && formatEquipment(equipment, profile.units);
}

/** Formats the discipline and its equipment: "Shot put (6 kg)". */
export function formatMarkTitle(context: MarkContext, profile: Profile): string {
  const name = formatDisciplineName(context, profile);
  const equipment = formatMarkEquipment(context, profile);
  return equipment ? `${name} (${equipment})` : name;
}

/** Names the sex only if it differs from the main event's, and `ageGroupName` unless senior. */
export function formatEventName(
  event: CombinedEvent,
  profile: Profile,
  ageGroupName = event.ageGroup,
): string {
  return joinDetails(
    event.name,
    event.sex !== getMainEvent(profile).sex && t(`events.sexes.${event.sex}`),
    ageGroupName !== 'Senior' && ageGroupName,
  );
}

export function formatPerformanceTitle(performance: Performance, profile: Profile): string {
  if (!isTotal(performance)) return formatMarkTitle(performance, profile);
  const event = getRecordEvent(performance, profile);
  return formatEventName(event, profile, formatAgeGroup(performance, profile));
}

export function formatPerformanceValue(performance: Performance): string {
  if (isTotal(performance)) return String(performance.total);
  return formatEntry(performance, getDiscipline(performance.disciplineId).kind);
}

/** Returns null unless `performance` is a field mark that is displayed in feet and inches. */
export function formatPerformanceInches(performance: Performance, profile: Profile): string | null {
  if (isTotal(performance)) return null;
  return findImperialText(performance, getDiscipline(performance.disciplineId), profile.units);
}

/** Formats the points of a mark, or the unit of a total; null for a mark that no table scores. */
export function formatPerformancePoints(performance: Performance, profile: Profile): string | null {
  if (isTotal(performance)) {
    return t(performance.isAgeGraded ? 'records.units.gradedPoints' : 'records.units.points');
  }
  const points = findMarkPoints(performance, profile);
  if (points === undefined) return null;
  return joinDetails(
    isMastersGroup(performance.ageGroup) && formatAgeGroup(performance, profile),
    t('records.shortPoints', { points }),
  );
}

/** Formats the date and the venue or competition. */
export function formatOccasion(record: Best | HistoryResult): string {
  return joinDetails(formatDate(record.date), isBest(record) ? record.venue : record.competition);
}

/** Names what separates a series from the others of its discipline or event. */
export function formatSeriesName(
  { best, yearBests }: Progression<Performance>,
  profile: Profile,
): string {
  const groupNames = uniq(yearBests.map((performance) => formatAgeGroup(performance, profile)));
  const groupRange = uniq([groupNames[0], groupNames.at(-1)]).join('–');
  const detail = isTotal(best)
    ? best.isAgeGraded && t('records.units.gradedPoints')
    : formatMarkEquipment(best, profile);
  return joinDetails(groupRange, detail !== groupRange && detail);
}
