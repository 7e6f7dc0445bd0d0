import differenceBy from 'lodash/differenceBy';
import { disciplines } from '../../../data/disciplines';
import { getEventDisciplines } from '../../../data/events';
import { getMainEvent } from '../../../data/records/equipment';
import {
  DISCIPLINE_GROUPS,
  type Discipline,
  type DisciplineId,
} from '../../../domain/events/types';
import { useProfile } from '../../../hooks/useProfile';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { PickerField } from '../../forms/PickerField';
import { OptionSheet } from '../../sheets/OptionSheet';
import { useFormatSubject } from '../performances/useFormatSubject';

type DisciplineFieldProps = { value: DisciplineId; onChange: (id: DisciplineId) => void };

/** Offers the main event's disciplines first, then the others by group. */
export function DisciplineField({ value, onChange }: DisciplineFieldProps) {
  const openSheet = useOpenSheet();
  const mainEvent = useProfile(getMainEvent);
  const formatSubject = useFormatSubject();
  const label = t('records.fields.discipline');

  function openOptions() {
    const createOption = ({ id }: Discipline) => ({ value: id, label: formatSubject(id) });
    const mainOptions = getEventDisciplines(mainEvent).map(createOption);
    const otherGroups = DISCIPLINE_GROUPS.map((group) => {
      const options = disciplines
        .filter((discipline) => discipline.group === group)
        .map(createOption);
      // Compared by label, because a masters hurdle race has the name of a youth discipline.
      return {
        title: t(`marks.groups.${group}`),
        options: differenceBy(options, mainOptions, 'label'),
      };
    });
    const groups = [{ title: mainEvent.name, options: mainOptions }, ...otherGroups];
    openSheet(<OptionSheet title={label} groups={groups} value={value} onChange={onChange} />);
  }

  return (
    <PickerField
      testID="record-discipline"
      label={label}
      valueText={formatSubject(value)}
      onPress={openOptions}
    />
  );
}
