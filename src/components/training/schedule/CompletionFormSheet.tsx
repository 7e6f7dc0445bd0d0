import * as v from 'valibot';
import type { ResolvedScheduledSession } from '../../../domain/training/schedule';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { createOptionalTextSchema, MAX_NOTE_LENGTH } from '../../forms/formSchemas';
import { TextField } from '../../forms/TextField';
import { FormSheet } from '../../sheets/FormSheet';
import { formatDay } from './formatCalendar';
import { useScheduledSessionActions } from './useScheduledSessionActions';

const formSchema = v.object({ note: createOptionalTextSchema(MAX_NOTE_LENGTH) });

/** Marks `scheduledSession` as done with a note, or edits the note of a done session. */
export function CompletionFormSheet({ scheduledSession, session }: ResolvedScheduledSession) {
  const { markDone } = useScheduledSessionActions({ scheduledSession, session });
  const form = useSchemaForm(formSchema, { note: scheduledSession.completion?.note ?? '' });
  return (
    <FormSheet
      title={session.name}
      subtitle={formatDay(scheduledSession.date)}
      form={form}
      submitLabel={t(scheduledSession.completion ? 'common.save' : 'training.schedule.markDone')}
      onSubmit={({ note }) => markDone(note)}
    >
      <TextField
        testID="entry-note"
        label={t('training.schedule.note')}
        placeholder={t('training.schedule.notePlaceholder')}
        isOptional
        multiline
        {...form.bindField('note')}
      />
    </FormSheet>
  );
}
