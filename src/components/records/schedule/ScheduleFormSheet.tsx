import * as v from 'valibot';
import { getMainEventId } from '../../../domain/profile';
import type { ScheduledCompetition } from '../../../domain/records/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useProfile } from '../../../hooks/useProfile';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { DateField } from '../../forms/DateField';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
} from '../../forms/formSchemas';
import { TextField } from '../../forms/TextField';
import { EventField } from '../fields/EventField';
import { RecordFormSheet } from '../RecordFormSheet';

const formSchema = v.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  date: v.string(),
  eventId: v.nullable(v.string()),
  location: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export function ScheduleFormSheet({ competition }: { competition?: ScheduledCompetition }) {
  const store = useCollectionStore('scheduledCompetitions');
  const eventId = useProfile(getMainEventId);
  const date = useToday();
  const form = useSchemaForm(formSchema, competition ?? { name: '', date, eventId, location: '' });
  const eventField = form.bindField('eventId');

  return (
    <RecordFormSheet
      tab="schedule"
      store={store}
      form={form}
      record={competition}
      createRecord={(id, fields) => ({ id, ...fields })}
    >
      <TextField
        testID="record-name"
        label={t('records.fields.name')}
        placeholder={t('records.schedule.namePlaceholder')}
        autoCapitalize="words"
        {...form.bindField('name')}
      />
      <DateField
        testID="record-date"
        label={t('records.schedule.date')}
        {...form.bindField('date')}
      />
      <EventField {...eventField} onClear={() => eventField.onChange(null)} />
      <TextField
        testID="schedule-location"
        label={t('records.schedule.location')}
        isOptional
        autoCapitalize="words"
        {...form.bindField('location')}
      />
    </RecordFormSheet>
  );
}
