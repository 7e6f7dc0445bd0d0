import * as v from 'valibot';
import type { CalendarDate } from '../../../domain/dates';
import { addCalendarWeeks } from '../../../domain/training/calendar';
import { MAX_WEEK_COUNT } from '../../../domain/training/limits';
import { createScheduledSessions } from '../../../domain/training/schedule';
import type { Session } from '../../../domain/training/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';
import { useShowToast } from '../../../hooks/useShowToast';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/formatText';
import { ListCard } from '../../common/ListCard';
import { DateField } from '../../forms/DateField';
import { StepperRow } from '../../forms/StepperRow';
import { SwitchRow } from '../../forms/SwitchRow';
import { FormSheet } from '../../sheets/FormSheet';
import { formatWeekday } from './formatCalendar';

const DEFAULT_WEEK_COUNT = 6;

const formSchema = v.object({ date: v.string(), weekCount: v.number() });

type AddToScheduleSheetProps = {
  /** Saved to the library on submit, so it may be a new session. */
  session: Session;
  /** Defaults to today. */
  initialDate?: CalendarDate;
};

export function AddToScheduleSheet({ session, initialDate }: AddToScheduleSheetProps) {
  const { createId } = useServices();
  const showToast = useShowToast();
  const today = useToday();
  const scheduleStore = useCollectionStore('scheduledSessions');
  const { saveRecord } = useRecordActions(useCollectionStore('sessions'));
  const form = useSchemaForm(formSchema, { date: initialDate ?? today, weekCount: 1 });
  const { date, weekCount } = form.values;
  const weekCountField = form.bindField('weekCount');

  function scheduleSession(): boolean {
    const addedSessions = createScheduledSessions(session.id, form.values, createId);
    const isSaved =
      saveRecord(session) &&
      scheduleStore.update((scheduledSessions) => [...scheduledSessions, ...addedSessions]);
    if (isSaved) {
      showToast({
        message: t('training.schedule.added', { count: weekCount, date: formatDate(date) }),
      });
    }
    return isSaved;
  }

  return (
    <FormSheet
      title={t('training.library.schedule')}
      subtitle={session.name}
      form={form}
      submitLabel={t('common.add')}
      onSubmit={scheduleSession}
    >
      <DateField
        testID="schedule-date"
        label={t('training.schedule.date')}
        {...form.bindField('date')}
      />
      <ListCard>
        <SwitchRow
          testID="schedule-repeat"
          title={t('training.schedule.repeat')}
          subtitle={t('training.schedule.repeatHint', { weekday: formatWeekday(date) })}
          value={weekCount > 1}
          onChange={(isRepeated) => weekCountField.onChange(isRepeated ? DEFAULT_WEEK_COUNT : 1)}
        />
        {weekCount > 1 && (
          <StepperRow
            title={t('training.schedule.weekCount')}
            subtitle={t('training.schedule.lastDate', {
              date: formatDate(addCalendarWeeks(date, weekCount - 1)),
            })}
            min={2}
            max={MAX_WEEK_COUNT}
            {...weekCountField}
          />
        )}
      </ListCard>
    </FormSheet>
  );
}
