import type { Athlete, Competition } from '../../../domain/competition/types';
import { removeRecord } from '../../../domain/lists';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { FormSheet } from '../../sheets/FormSheet';
import { AthleteFormFields } from './AthleteFormFields';
import { createAthleteFormSchema } from './athleteFormSchema';
import { useAthleteActions } from './useAthleteActions';

type EditAthleteSheetProps = { competition: Competition; athlete: Athlete };

export function EditAthleteSheet({ competition, athlete }: EditAthleteSheetProps) {
  const { editAthlete, deleteAthlete } = useAthleteActions(competition.id);
  const form = useSchemaForm(createAthleteFormSchema(competition), {
    name: athlete.name,
    bib: athlete.bib,
    age: athlete.age?.toString() ?? '',
  });

  return (
    <FormSheet
      title={t('competitions.athletes.editTitle')}
      form={form}
      onSubmit={(details) => editAthlete(athlete.id, details)}
      onDelete={() => deleteAthlete(athlete, competition.athletes.indexOf(athlete))}
    >
      <AthleteFormFields
        form={form}
        hasAgeField={competition.editionId !== null || athlete.age !== null}
        otherAthletes={removeRecord(competition.athletes, athlete.id)}
      />
    </FormSheet>
  );
}
