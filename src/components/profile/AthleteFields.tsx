import { calculateAge } from '../../domain/dates';
import { SEXES } from '../../domain/events/types';
import { UNIT_SYSTEMS } from '../../domain/profile';
import { useCollection } from '../../hooks/useCollection';
import { useUpdateProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { DateField } from '../forms/DateField';
import { SegmentedField } from '../forms/SegmentedField';
import { useSetDateOfBirth } from './useSetDateOfBirth';

/** The profile fields that onboarding asks for. */
export function AthleteFields() {
  const { sex, units, dateOfBirth } = useCollection('profile');
  const updateProfile = useUpdateProfile();
  const setDateOfBirth = useSetDateOfBirth();
  const today = useToday();

  return (
    <>
      <SegmentedField
        label={t('profile.sex')}
        options={SEXES.map((value) => ({ value, label: t(`events.sexes.${value}`) }))}
        value={sex}
        onChange={(value) => updateProfile({ sex: value })}
      />
      <SegmentedField
        label={t('profile.units')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`profile.unitSystems.${value}`) }))}
        value={units}
        onChange={(value) => updateProfile({ units: value })}
      />
      <DateField
        testID="date-of-birth"
        label={t('profile.dateOfBirth')}
        placeholder={t('profile.dateOfBirthPlaceholder')}
        hint={dateOfBirth ? t('profile.age', { age: calculateAge(dateOfBirth, today) }) : undefined}
        isOptional
        isYearFirst
        maximumDate={today}
        value={dateOfBirth}
        onChange={setDateOfBirth}
        onClear={() => updateProfile({ dateOfBirth: null })}
      />
    </>
  );
}
