import type { Equipment } from '../../domain/events/equipment';
import type { CombinedEvent, DisciplineId } from '../../domain/events/types';
import { getMainEventId, type Profile } from '../../domain/profile';
import { isMastersGroup } from '../../domain/records/ageGroups';
import type { AgeGroup, Performance, RecordedMark } from '../../domain/records/types';
import { getDiscipline } from '../disciplines';
import { findEquipment, findRowEquipment } from '../equipment';
import { getEvent } from '../events';

const ULTRAWEIGHT_EVENT_IDS = {
  M: 'ultraweight-pentathlon-men',
  F: 'ultraweight-pentathlon-women',
};

/** The fields of a mark that determine its equipment. */
export type MarkContext = Pick<RecordedMark, 'disciplineId' | 'ageGroup' | 'eventId'>;

export function getMainEvent(profile: Profile): CombinedEvent {
  return getEvent(getMainEventId(profile));
}

export function getRecordEvent({ eventId }: Pick<Performance, 'eventId'>, profile: Profile) {
  return eventId === null ? getMainEvent(profile) : getEvent(eventId);
}

/** Returns -1 if `event` does not include the discipline. */
export function findRowIndex(event: CombinedEvent, disciplineId: DisciplineId): number {
  return event.rows.findIndex((row) => row.disciplineId === disciplineId);
}

/** Reads "4 kg", "600 g" and "84 cm", so that they compare equal to a specification's figures. */
function parseEquipmentLabel(label: string, distanceM = 0): Equipment {
  const [, amount, unit] = /^([\d.]+) (kg|g|cm)$/.exec(label) ?? [];
  if (!unit) return { kind: 'label', label };
  if (unit === 'cm') return { kind: 'hurdles', distanceM, heightM: Number(amount) / 100 };
  return { kind: 'implement', weightKg: Number(amount) / (unit === 'g' ? 1000 : 1) };
}

/** Equipment that a national event does not specify is identified by the event's age group. */
function findNationalEquipment(event: CombinedEvent, disciplineId: DisciplineId): Equipment | null {
  const { kind, distanceM } = getDiscipline(disciplineId);
  const label = event.rows[findRowIndex(event, disciplineId)]?.equipmentLabel;
  if (label) return parseEquipmentLabel(label, distanceM);
  const hasEquipment = kind === 'throw' || disciplineId.endsWith('-hurdles');
  return hasEquipment ? { kind: 'label', label: event.ageGroup } : null;
}

function findUltraweight({ sex }: CombinedEvent, disciplineId: DisciplineId, ageGroup: AgeGroup) {
  const event = getEvent(ULTRAWEIGHT_EVENT_IDS[sex]);
  const rowIndex = findRowIndex(event, disciplineId);
  const age = isMastersGroup(ageGroup) ? ageGroup : null;
  return rowIndex === -1 ? null : findRowEquipment(event, rowIndex, age);
}

/** Returns null for a discipline without an implement or barriers. */
export function findMarkEquipment(context: MarkContext, profile: Profile): Equipment | null {
  const { disciplineId, ageGroup } = context;
  const event = getRecordEvent(context, profile);
  if (ageGroup === null) return findNationalEquipment(event, disciplineId);
  return (
    findEquipment(disciplineId, event.sex, ageGroup) ??
    findUltraweight(event, disciplineId, ageGroup)
  );
}

function getEquipmentKey(equipment: Equipment): string {
  switch (equipment.kind) {
    case 'label':
      return equipment.label;
    case 'implement':
      return `${equipment.weightKg}kg`;
    case 'ultraweight':
      return `${equipment.weightLb}lb`;
    case 'hurdles':
    case 'steeplechase':
      // The same hurdle is published as 0.838 m by World Athletics and as 0.84 m by WMA.
      return `${equipment.distanceM}m/${Math.round(equipment.heightM * 100)}cm`;
  }
}

export function getMarkSeriesKey(context: MarkContext, profile: Profile): string {
  const equipment = findMarkEquipment(context, profile);
  return `${context.disciplineId}/${equipment ? getEquipmentKey(equipment) : ''}`;
}
