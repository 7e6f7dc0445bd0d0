import * as v from 'valibot';
import type { RepeatPreset } from '../../../domain/timers/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { createRequiredTextSchema } from '../../forms/formSchemas';
import { TextField } from '../../forms/TextField';
import { FormSheet } from '../../sheets/FormSheet';
import { useTimerSetting } from '../useTimerSetting';
import { RepeatFields } from './RepeatFields';

/** Short enough for a chip. */
const MAX_PRESET_NAME_LENGTH = 30;

const formSchema = v.object({
  name: createRequiredTextSchema(MAX_PRESET_NAME_LENGTH),
  repeat: v.object({ intervalsS: v.array(v.number()), roundCount: v.number() }),
});

/** Saving `preset` also loads it into the timer. */
export function PresetFormSheet({ preset, isNew }: { preset: RepeatPreset; isNew: boolean }) {
  const { saveRecord, deleteRecord } = useRecordActions(useCollectionStore('repeatPresets'));
  const [, updateRepeat] = useTimerSetting('repeat');
  const { id, name, ...repeat } = preset;
  const form = useSchemaForm(formSchema, { name, repeat });

  return (
    <FormSheet
      title={t(isNew ? 'timers.presets.new' : 'timers.presets.edit')}
      form={form}
      onSubmit={(values) =>
        saveRecord({ id, name: values.name, ...values.repeat }) && updateRepeat(values.repeat)
      }
      onDelete={isNew ? undefined : () => deleteRecord(preset, t('timers.deleted', { name }))}
    >
      <TextField
        testID="preset-name"
        label={t('timers.name')}
        placeholder={t('timers.presets.namePlaceholder')}
        {...form.bindField('name')}
      />
      <RepeatFields {...form.bindField('repeat')} />
    </FormSheet>
  );
}
