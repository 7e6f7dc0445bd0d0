import * as v from 'valibot';
import { canGradeAges } from '../../../data/competitions';
import { getEvent } from '../../../data/events';
import { TIE_RULES } from '../../../domain/competition/types';
import { t } from '../../../i18n';
import { createRequiredTextSchema, MAX_NAME_LENGTH } from '../../forms/formSchemas';

const fieldsSchema = v.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  eventId: v.string(),
  date: v.string(),
  tieRule: v.picklist(TIE_RULES),
  editionId: v.nullable(v.string()),
  handTimedDisciplineIds: v.array(v.string()),
});

export type CompetitionSettings = v.InferOutput<typeof fieldsSchema>;

/** Turns grading off for an event without age factors, and requires a factor for all `ages`. */
export function createCompetitionFormSchema(ages: number[]) {
  return v.pipe(
    fieldsSchema,
    v.transform((settings): CompetitionSettings =>
      getEvent(settings.eventId).ageGradable ? settings : { ...settings, editionId: null },
    ),
    v.forward(
      v.check(
        (settings) => canGradeAges(settings, ages),
        () => t('competitions.form.missingFactor'),
      ),
      ['editionId'],
    ),
  );
}
