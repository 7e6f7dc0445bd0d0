import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import type { ResolvedEntry } from '../../../domain/training/schedule';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { createOptionalTextSchema, MAX_NOTE_LENGTH } from '../../forms/formSchemas';
import { TextField } from '../../forms/TextField';
import { FormSheet } from '../../sheets/FormSheet';
import { formatDay } from './formatCalendar';
import { useEntryActions } from './useEntryActions';

const formSchema = v.object({ note: createOptionalTextSchema(MAX_NOTE_LENGTH) });

/** Marks `entry` as done with a note, or edits the note of a done entry. */
export function CompletionFormSheet({ entry, session }: ResolvedEntry) {
  const { t } = useTranslation();
  const { markDone } = useEntryActions({ entry, session });
  const form = useSchemaForm(formSchema, { note: entry.completion?.note ?? '' });
  return (
    <FormSheet
      title={session.name}
      subtitle={formatDay(entry.date)}
      form={form}
      submitLabel={t(entry.completion ? 'common.save' : 'training.schedule.markDone')}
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
