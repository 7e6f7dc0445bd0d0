import * as v from 'valibot';
import { saveRun } from '../../../domain/timers/stopwatch';
import type { StopwatchRun } from '../../../domain/timers/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '../../forms/formSchemas';
import { TextField } from '../../forms/TextField';
import { FormSheet } from '../../sheets/FormSheet';

const formSchema = v.object({ name: createOptionalTextSchema(MAX_NAME_LENGTH) });

export function RunNameSheet({ run }: { run: StopwatchRun }) {
  const store = useCollectionStore('stopwatchRuns');
  const form = useSchemaForm(formSchema, { name: run.name ?? '' });

  return (
    <FormSheet
      title={t('timers.history.nameTitle')}
      form={form}
      onSubmit={({ name }) => store.update((runs) => saveRun(runs, { ...run, name }))}
    >
      <TextField
        testID="stopwatch-run-name"
        label={t('timers.name')}
        placeholder={t('timers.history.namePlaceholder')}
        isOptional
        autoFocus
        {...form.bindField('name')}
      />
    </FormSheet>
  );
}
