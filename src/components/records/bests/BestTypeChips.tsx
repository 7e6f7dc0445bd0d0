import { BEST_TYPES, type BestType } from '../../../domain/records/types';
import { t } from '../../../i18n';
import { ChipGroup } from '../../common/ChipGroup';

type BestTypeChipsProps = { value: BestType; onChange: (type: BestType) => void };

export function BestTypeChips({ value, onChange }: BestTypeChipsProps) {
  const options = BEST_TYPES.map((type) => ({
    value: type,
    label: t(`records.bests.types.${type}.label`),
    testID: `best-type-${type}`,
  }));
  return (
    <ChipGroup
      label={t('records.bests.type')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
