import type { ReactNode } from 'react';
import * as v from 'valibot';
import { scoreScorecard, setScorecardDate } from '../../data/scorecards';
import { extractScorecard } from '../../domain/scorecard/resultSets';
import type { Scorecard } from '../../domain/scorecard/types';
import { useProfile } from '../../hooks/useProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { formatAgeGrading, joinDetails } from '../../i18n/formatText';
import { DateField } from '../forms/DateField';
import { createRequiredTextSchema, MAX_NAME_LENGTH } from '../forms/formSchemas';
import { TextField } from '../forms/TextField';
import { FormSheet } from '../sheets/FormSheet';

const formSchema = v.object({ name: createRequiredTextSchema(MAX_NAME_LENGTH), date: v.string() });

type SetFormSheetProps = {
  title: string;
  initialName: string;
  scorecard: Scorecard;
  /** Receives `scorecard` with the chosen date. The sheet closes if it returns true. */
  onSubmit: (name: string, scorecard: Scorecard) => boolean;
  children?: ReactNode;
};

/** The name and date of a result set. The subtitle previews the total, as a date can change age. */
export function SetFormSheet({
  title,
  initialName,
  scorecard,
  onSubmit,
  children,
}: SetFormSheetProps) {
  const dateOfBirth = useProfile((profile) => profile.dateOfBirth);
  const form = useSchemaForm(formSchema, { name: initialName, date: scorecard.date });
  const datedScorecard = setScorecardDate(
    extractScorecard(scorecard),
    form.values.date,
    dateOfBirth,
  );

  return (
    <FormSheet
      title={title}
      subtitle={joinDetails(
        t('marks.points', { count: scoreScorecard(datedScorecard).total }),
        datedScorecard.ageGrading && formatAgeGrading(datedScorecard.ageGrading),
      )}
      form={form}
      onSubmit={({ name }) => onSubmit(name, datedScorecard)}
    >
      <TextField
        testID="set-name"
        label={t('calculator.sets.name')}
        placeholder={t('calculator.sets.namePlaceholder')}
        selectTextOnFocus
        {...form.bindField('name')}
      />
      <DateField testID="set-date" label={t('calculator.sets.date')} {...form.bindField('date')} />
      {children}
    </FormSheet>
  );
}
