import type { ComponentProps } from 'react';
import type { Identified } from '../../domain/lists';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { CollectionStore } from '../../stores/createCollectionStore';
import { FormSheet } from '../sheets/FormSheet';
import type { RecordTab } from './RecordListScreen';

type RecordFormSheetProps<T, Output> = Pick<
  ComponentProps<typeof FormSheet<Output>>,
  'form' | 'children'
> & {
  /** Selects the texts under `records.<tab>`. */
  tab: Exclude<RecordTab, 'progression'>;
  store: CollectionStore<T[]>;
  /** The record to edit; undefined adds one. */
  record: NoInfer<T> | undefined;
  createRecord: (id: string, output: Output) => NoInfer<T>;
  onSave?: (record: T) => void;
};

/** Adds a record to `store`, or edits or deletes one. */
export function RecordFormSheet<T extends Identified, Output>({
  tab,
  store,
  record,
  createRecord,
  onSave,
  ...formProps
}: RecordFormSheetProps<T, Output>) {
  const { createId } = useServices();
  const { saveRecord, deleteRecord } = useRecordActions(store);

  function submitRecord(output: Output): boolean {
    const nextRecord = createRecord(record?.id ?? createId(), output);
    const isSaved = saveRecord(nextRecord);
    if (isSaved) onSave?.(nextRecord);
    return isSaved;
  }

  return (
    <FormSheet
      {...formProps}
      title={t(`records.${tab}.${record ? 'edit' : 'add'}`)}
      onSubmit={submitRecord}
      onDelete={record && (() => deleteRecord(record, t(`records.${tab}.deleted`)))}
    />
  );
}
