import { RECOVERY_TYPES, type RecoveryType } from '../../domain/training/types';
import { t } from '../../i18n';
import { SegmentedField } from '../forms/SegmentedField';

type RecoveryTypeFieldProps = {
  value: RecoveryType | undefined;
  onChange: (value: RecoveryType) => void;
};

export function RecoveryTypeField({ value = 'rest', onChange }: RecoveryTypeFieldProps) {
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
