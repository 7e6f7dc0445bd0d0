import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type TextInput } from 'react-native';
import type { AthleteDetails, Competition } from '../../../domain/competition/types';
import { joinDetails } from '../../../i18n/formatText';
import { FormSheet } from '../../sheets/FormSheet';
import { useStoredCompetition } from '../useCompetitions';
import { AthleteFormFields } from './AthleteFormFields';
import { createAthleteFormSchema } from './athleteFormSchema';
import { useAthleteActions } from './useAthleteActions';

/** Stays open after each athlete, with an empty form for the next one. */
export function AddAthleteSheet({ competition }: { competition: Competition }) {
  const { t } = useTranslation();
  const { athletes } = useStoredCompetition(competition);
  const { addAthletes } = useAthleteActions(competition.id);
  const nameRef = useRef<TextInput>(null);
  const [lastAdded, setLastAdded] = useState<AthleteDetails | null>(null);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: valibotResolver(createAthleteFormSchema(competition)),
    defaultValues: { name: '', bib: '', age: '' },
  });

  // react-hook-form requires `reset` to run after the submission has finished.
  useEffect(() => {
    if (!lastAdded) return;
    reset();
    nameRef.current?.focus();
    AccessibilityInfo.announceForAccessibility(
      t('competitions.athletes.added', { name: lastAdded.name }),
    );
  }, [lastAdded, reset, t]);

  /** Returns false, which keeps the sheet open. */
  function addAthlete(details: AthleteDetails): boolean {
    if (addAthletes([details])) setLastAdded(details);
    return false;
  }

  return (
    <FormSheet
      title={t('competitions.athletes.add')}
      subtitle={joinDetails(
        t('competitions.athleteCount', { count: athletes.length }),
        lastAdded && t('competitions.athletes.added', { name: lastAdded.name }),
      )}
      form={{ isDirty: formState.isDirty, handleSubmit }}
      submitLabel={t('competitions.athletes.addNext')}
      onSubmit={addAthlete}
    >
      <AthleteFormFields
        control={control}
        hasAgeField={competition.editionId !== null}
        otherAthletes={athletes}
        nameRef={nameRef}
        onReturn={() => void handleSubmit(addAthlete)()}
      />
    </FormSheet>
  );
}
