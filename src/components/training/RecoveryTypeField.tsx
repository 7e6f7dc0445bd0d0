import { useTranslation } from 'react-i18next';
import { RECOVERY_TYPES, type RecoveryType } from '../../domain/training/types';
import { SegmentedField } from '../forms/SegmentedField';

type RecoveryTypeFieldProps = {
  value: RecoveryType | undefined;
  onChange: (value: RecoveryType) => void;
};

export function RecoveryTypeField({ value = 'rest', onChange }: RecoveryTypeFieldProps) {
  const { t } = useTranslation();
  return (
    <SegmentedField
      label={t('training.fields.recoveryType')}
      options={RECOVERY_TYPES.map((type) => ({
        value: type,
        label: t(`training.recoveryTypes.${type}`),
        testID: `recovery-${type}`,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
