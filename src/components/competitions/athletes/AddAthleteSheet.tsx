import { useRef, useState } from 'react';
import { AccessibilityInfo, type TextInput } from 'react-native';
import type { AthleteDetails, Competition } from '../../../domain/competition/types';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { FormSheet } from '../../sheets/FormSheet';
import { useStoredCompetition } from '../useCompetitions';
import { AthleteFormFields } from './AthleteFormFields';
import { createAthleteFormSchema } from './athleteFormSchema';
import { useAthleteActions } from './useAthleteActions';

/** Stays open after each athlete, with an empty form for the next one. */
export function AddAthleteSheet({ competition }: { competition: Competition }) {
  const { athletes } = useStoredCompetition(competition);
  const { addAthletes } = useAthleteActions(competition.id);
  const nameRef = useRef<TextInput>(null);
  const [lastAdded, setLastAdded] = useState<AthleteDetails | null>(null);
  const form = useSchemaForm(createAthleteFormSchema(competition), { name: '', bib: '', age: '' });

  /** Returns false, which keeps the sheet open. */
  function addAthlete(details: AthleteDetails): boolean {
    if (addAthletes([details])) {
      setLastAdded(details);
      form.resetValues();
      nameRef.current?.focus();
      AccessibilityInfo.announceForAccessibility(
        t('competitions.athletes.added', { name: details.name }),
      );
    }
    return false;
  }

  return (
    <FormSheet
      title={t('competitions.athletes.add')}
      subtitle={joinDetails(
        t('competitions.athleteCount', { count: athletes.length }),
        lastAdded && t('competitions.athletes.added', { name: lastAdded.name }),
      )}
      form={form}
      submitLabel={t('competitions.athletes.addNext')}
      onSubmit={addAthlete}
    >
      <AthleteFormFields
        form={form}
        hasAgeField={competition.editionId !== null}
        otherAthletes={athletes}
        nameRef={nameRef}
        onReturn={() => form.submitValues(addAthlete)}
      />
    </FormSheet>
  );
}
