import type { CombinedEvent } from '../domain/events/types';
import { findAgeFactor, type AgeGrading } from '../domain/scoring/ageGrading';
import type { ScoringParameters } from '../domain/scoring/scoreMark';
import { getDiscipline } from './disciplines';
import { getEdition } from './editions';
import { findRowEquipment } from './equipment';
import { getFormula } from './formulas';

/**
 * Looks up the formula, age factor and equipment of each row of `event`.
 * Throws if a factor is missing; validate `ageGrading` with `canGradeEvent` first.
 */
export function resolveScoringParameters(
  event: CombinedEvent,
  ageGrading: AgeGrading | null,
): ScoringParameters[] {
  return event.rows.map(({ disciplineId, formulaId }, rowIndex) => {
    const discipline = getDiscipline(disciplineId);
    const equipment = findRowEquipment(event, rowIndex, ageGrading?.age ?? null);
    const ungraded = { discipline, equipment, formula: getFormula(formulaId), ageFactor: null };
    if (!ageGrading) return ungraded;

    const { age, editionId } = ageGrading;
    const edition = getEdition(editionId);
    if (age < edition.minAge) return ungraded;

    const ageFactor = findAgeFactor(edition, discipline, event.sex, age);
    if (ageFactor === null) {
      throw new Error(`Edition "${editionId}" has no factor for "${disciplineId}" at age ${age}`);
    }
    const formula = getFormula(edition.formulaOverrides[formulaId] ?? formulaId);
    return { discipline, equipment, formula, ageFactor };
  });
}
