import * as v from 'valibot';
import { removeRecord } from '../../../domain/lists';
import { MAX_PRESET_COUNT } from '../../../domain/timers/settings';
import type { RepeatPreset } from '../../../domain/timers/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useShowToast } from '../../../hooks/useShowToast';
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
  const showToast = useShowToast();
  const store = useCollectionStore('repeatPresets');
  const { saveRecord } = useRecordActions(store);
  const [, updateRepeat] = useTimerSetting('repeat');
  const { id, name, ...repeat } = preset;
  const form = useSchemaForm(formSchema, { name, repeat });

  /** Reads the store when called, because a preset can be saved before an Undo. */
  function restorePreset() {
    if (store.getState().value.length < MAX_PRESET_COUNT) saveRecord(preset);
    else
      showToast({ message: t('timers.presets.limit', { max: MAX_PRESET_COUNT }), isError: true });
  }

  function deletePreset(): boolean {
    const isDeleted = store.update((presets) => removeRecord(presets, id));
    if (isDeleted) showToast({ message: t('timers.deleted', { name }), onUndo: restorePreset });
    return isDeleted;
  }

  return (
    <FormSheet
      title={t(isNew ? 'timers.presets.new' : 'timers.presets.edit')}
      form={form}
      onSubmit={(values) =>
        saveRecord({ id, name: values.name, ...values.repeat }) && updateRepeat(values.repeat)
      }
      onDelete={isNew ? undefined : deletePreset}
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
