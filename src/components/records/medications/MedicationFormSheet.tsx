import * as v from 'valibot';
import { MEDICATION_KINDS, type Medication } from '../../../domain/records/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { DateField } from '../../forms/DateField';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../forms/formSchemas';
import { TextField } from '../../forms/TextField';
import { KindControl } from '../fields/KindControl';
import { RecordFormSheet } from '../RecordFormSheet';

const formSchema = v.pipe(
  v.object({
    kind: v.picklist(MEDICATION_KINDS),
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    dose: createOptionalTextSchema(MAX_NAME_LENGTH),
    startDate: v.string(),
    endDate: v.nullable(v.string()),
    notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
  }),
  v.forward(
    v.check(
      ({ startDate, endDate }) => endDate === null || endDate >= startDate,
      () => t('records.medications.endsBeforeStart'),
    ),
    ['endDate'],
  ),
);

export function MedicationFormSheet({ medication }: { medication?: Medication }) {
  const store = useCollectionStore('medications');
  const today = useToday();
  const form = useSchemaForm(
    formSchema,
    medication ?? {
      kind: 'medication',
      name: '',
      dose: '',
      startDate: today,
      endDate: null,
      notes: '',
    },
  );
  const endDateField = form.bindField('endDate');

  return (
    <RecordFormSheet
      tab="medications"
      store={store}
      form={form}
      record={medication}
      createRecord={(id, fields) => ({ id, ...fields })}
    >
      <KindControl kinds={MEDICATION_KINDS} {...form.bindField('kind')} />
      <TextField
        testID="record-name"
        label={t('records.fields.name')}
        placeholder={t('records.medications.namePlaceholder')}
        autoCorrect={false}
        {...form.bindField('name')}
      />
      <TextField
        testID="medication-dose"
        label={t('records.medications.dose')}
        placeholder={t('records.medications.dosePlaceholder')}
        isOptional
        autoCapitalize="none"
        {...form.bindField('dose')}
      />
      <DateField
        testID="medication-start"
        label={t('records.medications.startDate')}
        {...form.bindField('startDate')}
      />
      <DateField
        testID="medication-end"
        label={t('records.medications.endDate')}
        placeholder={t('records.medications.ongoing')}
        onClear={() => endDateField.onChange(null)}
        {...endDateField}
      />
      <TextField
        testID="record-notes"
        label={t('records.fields.notes')}
        placeholder={t('records.medications.notesPlaceholder')}
        isOptional
        multiline
        {...form.bindField('notes')}
      />
    </RecordFormSheet>
  );
}
