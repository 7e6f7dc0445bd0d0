import isMatch from 'lodash/isMatch';
import { getEvent } from '../../../data/events';
import { createBlankTotal } from '../../../data/records/defaults';
import type { CalendarDate } from '../../../domain/dates';
import { isMastersGroup } from '../../../domain/records/ageGroups';
import type { AgeGroup, RecordedTotal } from '../../../domain/records/types';
import { MAX_REALISTIC_POINTS } from '../../../domain/scoring/findRequiredMark';
import { useCollection } from '../../../hooks/useCollection';
import { useOpenSheet } from '../../../hooks/useSheet';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { DateField } from '../../forms/DateField';
import { FieldColumns } from '../../forms/FieldColumns';
import { PickerField } from '../../forms/PickerField';
import { SwitchRow } from '../../forms/SwitchRow';
import { NumberSheet } from '../../keypad/NumberSheet';
import { AgeGroupField } from '../fields/AgeGroupField';
import { EventField } from '../fields/EventField';
import type { PerformanceFieldsProps } from './performanceForm';

/** The event, points, date and age group of an event total. */
export function TotalFields({ value, error, onChange }: PerformanceFieldsProps<RecordedTotal>) {
  const openSheet = useOpenSheet();
  const profile = useCollection('profile');
  const today = useToday();
  const event = getEvent(value.eventId);
  const { total } = value;

  function setEvent(eventId: string) {
    onChange({ ...value, ...createBlankTotal(getEvent(eventId), value.date, profile), total });
  }

  /** A default age group follows the date; a chosen one is kept. */
  function setDate(date: CalendarDate) {
    const isDefault = isMatch(value, { ...createBlankTotal(event, value.date, profile), total });
    onChange({ ...value, ...(isDefault && createBlankTotal(event, date, profile)), date, total });
  }

  function setAgeGroup(ageGroup: AgeGroup) {
    onChange({ ...value, ageGroup, isAgeGraded: isMastersGroup(ageGroup) });
  }

  const totalSheet = (
    <NumberSheet
      title={event.name}
      unit={t('records.units.points')}
      initialValue={total || null}
      min={1}
      max={event.rows.length * MAX_REALISTIC_POINTS}
      onSubmit={(points) => onChange({ ...value, total: points })}
    />
  );

  return (
    <>
      <EventField value={event.id} onChange={setEvent} />
      <PickerField
        testID="record-total"
        label={t('records.fields.total')}
        icon="keypad-outline"
        placeholder={t('records.fields.totalPlaceholder')}
        valueText={total > 0 ? t('marks.points', { count: total }) : null}
        error={error}
        onPress={() => openSheet(totalSheet)}
      />
      <FieldColumns>
        <DateField
          testID="record-date"
          label={t('records.fields.date')}
          maximumDate={today}
          value={value.date}
          onChange={setDate}
        />
        {event.ageGradable && <AgeGroupField performance={value} onChange={setAgeGroup} />}
      </FieldColumns>
      {(isMastersGroup(value.ageGroup) || value.isAgeGraded) && (
        <SwitchRow
          title={t('records.fields.isAgeGraded')}
          value={value.isAgeGraded}
          onChange={(isAgeGraded) => onChange({ ...value, isAgeGraded })}
        />
      )}
    </>
  );
}
