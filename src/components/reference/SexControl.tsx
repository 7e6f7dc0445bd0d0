import { SEXES } from '../../domain/events/types';
import { t } from '../../i18n';
import { SegmentedControl } from '../common/SegmentedControl';
import { useReferenceGroup } from './ReferenceGroupProvider';

export function SexControl() {
  const { group, setGroup } = useReferenceGroup();
  return (
    <SegmentedControl
      label={t('reference.sex')}
      options={SEXES.map((sex) => ({
        value: sex,
        label: t(`events.sexes.${sex}`),
        testID: `reference-sex-${sex}`,
      }))}
      value={group.sex}
      onChange={(sex) => setGroup({ ...group, sex })}
    />
  );
}
