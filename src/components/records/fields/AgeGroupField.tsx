import uniq from 'lodash/uniq';
import { getEvent } from '../../../data/events';
import { OPEN_AGE_GROUPS } from '../../../domain/events/equipment';
import { getEventAgeGroup, MASTERS_AGE_GROUPS } from '../../../domain/records/ageGroups';
import { isTotal, type AgeGroup, type Performance } from '../../../domain/records/types';
import { useCollection } from '../../../hooks/useCollection';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { PickerField } from '../../forms/PickerField';
import { OptionSheet } from '../../sheets/OptionSheet';
import { formatAgeGroup, formatMarkEquipment } from '../performances/formatPerformance';

type AgeGroupFieldProps = { performance: Performance; onChange: (ageGroup: AgeGroup) => void };

/** Shows each age group with its implement or hurdle height. */
export function AgeGroupField({ performance, onChange }: AgeGroupFieldProps) {
  const openSheet = useOpenSheet();
  const profile = useCollection('profile');

  function findEquipmentText(ageGroup: AgeGroup): string | null {
    return isTotal(performance) ? null : formatMarkEquipment({ ...performance, ageGroup }, profile);
  }

  function createOption(ageGroup: AgeGroup) {
    const name = formatAgeGroup({ ...performance, ageGroup }, profile);
    return { value: ageGroup, label: joinDetails(...uniq([name, findEquipmentText(ageGroup)])) };
  }

  function openOptions() {
    const { eventId } = performance;
    const hasOwnGroup = eventId !== null && getEventAgeGroup(getEvent(eventId)) === null;
    const openGroups = hasOwnGroup ? [null, ...OPEN_AGE_GROUPS] : OPEN_AGE_GROUPS;
    openSheet(
      <OptionSheet
        title={t('records.fields.ageGroup')}
        subtitle={t('records.ageGroups.hint')}
        groups={[
          { options: openGroups.map(createOption) },
          { title: t('events.categories.masters'), options: MASTERS_AGE_GROUPS.map(createOption) },
        ]}
        value={performance.ageGroup}
        onChange={onChange}
      />,
    );
  }

  return (
    <PickerField
      testID="record-age-group"
      label={t('records.fields.ageGroup')}
      valueText={formatAgeGroup(performance, profile)}
      hint={findEquipmentText(performance.ageGroup) ?? undefined}
      onPress={openOptions}
    />
  );
}
