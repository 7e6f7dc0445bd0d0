import * as v from 'valibot';
import { canGradeAges, type CompetitionGrading } from '../../../data/competitions';
import { MAX_BIB_LENGTH } from '../../../domain/competition/bibs';
import { isGradingAge, MAX_GRADING_AGE, MIN_GRADING_AGE } from '../../../domain/scoring/ageGrading';
import { t } from '../../../i18n';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
} from '../../forms/formSchemas';

/** Validates a typed or pasted athlete. An empty age is null; any other needs a factor. */
export function createAthleteFormSchema(grading: CompetitionGrading) {
  return v.object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    bib: createOptionalTextSchema(MAX_BIB_LENGTH),
    age: v.pipe(
      v.string(),
      v.trim(),
      v.transform((text) => (text === '' ? null : Number(text))),
      v.check(
        (age) => age === null || isGradingAge(age),
        () => t('common.validation.range', { min: MIN_GRADING_AGE, max: MAX_GRADING_AGE }),
      ),
      v.check(
        (age) => age === null || canGradeAges(grading, [age]),
        ({ input }) => t('competitions.athletes.missingFactor', { age: input }),
      ),
    ),
  });
}
