import omit from 'lodash/omit';
import { getDiscipline } from '../../../data/disciplines';
import { createBlankMark } from '../../../data/records/defaults';
import { findMarkParameters } from '../../../data/records/scoring';
import type { CalendarDate } from '../../../domain/dates';
import type { DisciplineId } from '../../../domain/events/types';
import type { RecordedMark } from '../../../domain/records/types';
import { useCollection } from '../../../hooks/useCollection';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { Stack } from '../../common/Layout';
import { DateField } from '../../forms/DateField';
import { FieldColumns } from '../../forms/FieldColumns';
import { SwitchRow } from '../../forms/SwitchRow';
import { MarkField } from '../../marks/MarkField';
import { AgeGroupField } from '../fields/AgeGroupField';
import { DisciplineField } from '../fields/DisciplineField';
import type { PerformanceFieldsProps } from './performanceForm';

/** The discipline, mark, timing, date and age group of a best or a result. */
export function MarkFields({ value, error, onChange }: PerformanceFieldsProps<RecordedMark>) {
  const profile = useCollection('profile');
  const today = useToday();
  const discipline = getDiscipline(value.disciplineId);
  const isTrack = discipline.kind === 'track';

  /** Clears the mark when a time would become a distance, or the reverse. */
  function setDiscipline(disciplineId: DisciplineId) {
    const hasSameUnit = (getDiscipline(disciplineId).kind === 'track') === isTrack;
    const blank = { ...omit(value, 'isHandTimed', 'enteredInches'), mark: 0 };
    onChange({ ...(hasSameUnit ? value : blank), disciplineId });
  }

  /** A default age group follows the date; a chosen one is kept. */
  function setDate(date: CalendarDate) {
    const getDefaultGroup = (groupDate: CalendarDate) =>
      createBlankMark(discipline.id, groupDate, profile).ageGroup;
    const isDefault = value.ageGroup === getDefaultGroup(value.date);
    onChange({ ...value, date, ageGroup: isDefault ? getDefaultGroup(date) : value.ageGroup });
  }

  function setHandTimed(isHandTimed: boolean) {
    onChange(isHandTimed ? { ...value, isHandTimed } : omit(value, 'isHandTimed'));
  }

  return (
    <>
      <DisciplineField value={discipline.id} onChange={setDiscipline} />
      <Stack>
        <MarkField
          testID="record-mark"
          label={t('records.fields.mark')}
          discipline={discipline}
          parameters={findMarkParameters(value, profile)}
          isHandTimed={value.isHandTimed}
          value={value.mark > 0 ? value : null}
          error={error}
          onChange={(entry) => onChange({ ...omit(value, 'enteredInches'), ...entry })}
        />
        {isTrack && (
          <SwitchRow
            testID="record-hand-timed"
            title={t('marks.handTimed')}
            value={value.isHandTimed ?? false}
            onChange={setHandTimed}
          />
        )}
      </Stack>
      <FieldColumns>
        <DateField
          testID="record-date"
          label={t('records.fields.date')}
          maximumDate={today}
          value={value.date}
          onChange={setDate}
        />
        <AgeGroupField
          performance={value}
          onChange={(ageGroup) => onChange({ ...value, ageGroup })}
        />
      </FieldColumns>
    </>
  );
}
