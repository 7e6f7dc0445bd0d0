import { useRef, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { findAthletesByBib } from '../../../domain/competition/bibs';
import type { AthleteFields } from '../../../domain/competition/parseAthleteList';
import type { Athlete, AthleteDetails } from '../../../domain/competition/types';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { Notice } from '../../common/Notice';
import { Text } from '../../common/Text';
import { FieldColumns } from '../../forms/FieldColumns';
import { TextField } from '../../forms/TextField';

type AthleteFormFieldsProps = {
  form: SchemaForm<AthleteFields, AthleteDetails>;
  hasAgeField: boolean;
  /** The athletes whose bibs cause a warning. */
  otherAthletes: Athlete[];
  /** Also focuses the name when the form opens. */
  nameRef?: Ref<TextInput>;
  /** Called by the return key of the last field. */
  onReturn?: () => void;
};

export function AthleteFormFields({
  form,
  hasAgeField,
  otherAthletes,
  nameRef,
  onReturn,
}: AthleteFormFieldsProps) {
  const bibRef = useRef<TextInput>(null);
  const ageRef = useRef<TextInput>(null);
  const [athleteWithSameBib] = findAthletesByBib(otherAthletes, form.values.bib);

  return (
    <>
      <TextField
        ref={nameRef}
        testID="athlete-name"
        label={t('competitions.athletes.name')}
        autoFocus={nameRef !== undefined}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bibRef.current?.focus()}
        {...form.bindField('name')}
      />
      <FieldColumns>
        <TextField
          ref={bibRef}
          testID="athlete-bib"
          label={t('competitions.athletes.bib')}
          isOptional
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
          submitBehavior={hasAgeField || onReturn ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={hasAgeField ? () => ageRef.current?.focus() : onReturn}
          {...form.bindField('bib')}
        />
        {hasAgeField && (
          <TextField
            ref={ageRef}
            testID="athlete-age"
            label={t('grading.age')}
            inputMode="numeric"
            submitBehavior={onReturn ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={onReturn}
            {...form.bindField('age')}
          />
        )}
      </FieldColumns>
      {athleteWithSameBib && (
        <Notice
          testID="bib-warning"
          severity="warning"
          message={t('competitions.athletes.bibTaken', {
            name: athleteWithSameBib.name,
            bib: athleteWithSameBib.bib,
          })}
        />
      )}
      {hasAgeField && (
        <Text variant="caption" color="muted">
          {t('competitions.athletes.ageHint')}
        </Text>
      )}
    </>
  );
}
