import { useRef, type Ref } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { findAthletesByBib } from '../../../domain/competition/bibs';
import type { AthleteFields } from '../../../domain/competition/parseAthleteList';
import type { Athlete, AthleteDetails } from '../../../domain/competition/types';
import { Fill, Row } from '../../common/Layout';
import { Notice } from '../../common/Notice';
import { Text } from '../../common/Text';
import { TextField } from '../../forms/TextField';

type AthleteControl = Control<AthleteFields, unknown, AthleteDetails>;

type AthleteFormFieldsProps = {
  control: AthleteControl;
  hasAgeField: boolean;
  /** The athletes whose bibs cause a warning. */
  otherAthletes: Athlete[];
  /** Also focuses the name when the form opens. */
  nameRef?: Ref<TextInput>;
  /** Called by the return key of the last field. */
  onReturn?: () => void;
};

function useTextField(control: AthleteControl, name: keyof AthleteFields) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function AthleteFormFields({
  control,
  hasAgeField,
  otherAthletes,
  nameRef,
  onReturn,
}: AthleteFormFieldsProps) {
  const { t } = useTranslation();
  const bibRef = useRef<TextInput>(null);
  const ageRef = useRef<TextInput>(null);
  const nameField = useTextField(control, 'name');
  const bibField = useTextField(control, 'bib');
  const ageField = useTextField(control, 'age');
  const [athleteWithSameBib] = findAthletesByBib(otherAthletes, bibField.value);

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
        {...nameField}
      />
      <Row $gap="md" $align="flex-start">
        <Fill>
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
            {...bibField}
          />
        </Fill>
        {hasAgeField && (
          <Fill>
            <TextField
              ref={ageRef}
              testID="athlete-age"
              label={t('grading.age')}
              inputMode="numeric"
              submitBehavior={onReturn ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={onReturn}
              {...ageField}
            />
          </Fill>
        )}
      </Row>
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
