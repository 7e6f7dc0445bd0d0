import * as v from 'valibot';
import { getDiscipline } from '../../../data/disciplines';
import { getDefaultDisciplineId } from '../../../data/records/defaults';
import type { DisciplineId } from '../../../domain/events/types';
import { SETUP_KINDS, type Setup } from '../../../domain/records/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useProfile } from '../../../hooks/useProfile';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../forms/formSchemas';
import { TextField } from '../../forms/TextField';
import { DisciplineField } from '../fields/DisciplineField';
import { KindControl } from '../fields/KindControl';
import { RecordFormSheet } from '../RecordFormSheet';

const formSchema = v.object({
  disciplineId: v.string(),
  kind: v.picklist(SETUP_KINDS),
  value: createRequiredTextSchema(MAX_NAME_LENGTH),
  notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export function getDefaultSetupKind(disciplineId: DisciplineId): Setup['kind'] {
  return getDiscipline(disciplineId).kind === 'track' ? 'blocks' : 'runup';
}

type SetupFormSheetProps = {
  setup?: Setup;
  /** The discipline that a new setup starts with. */
  disciplineId?: DisciplineId;
};

export function SetupFormSheet({ setup, disciplineId }: SetupFormSheetProps) {
  const store = useCollectionStore('setups');
  const initialId = useProfile((profile) => disciplineId ?? getDefaultDisciplineId(profile));
  const form = useSchemaForm(
    formSchema,
    setup ?? {
      disciplineId: initialId,
      kind: getDefaultSetupKind(initialId),
      value: '',
      notes: '',
    },
  );
  const { kind } = form.values;

  function setDiscipline(id: DisciplineId) {
    form.bindField('disciplineId').onChange(id);
    form.bindField('kind').onChange(getDefaultSetupKind(id));
  }

  return (
    <RecordFormSheet
      tab="setups"
      store={store}
      form={form}
      record={setup}
      createRecord={(id, fields) => ({ id, ...fields })}
    >
      <DisciplineField value={form.values.disciplineId} onChange={setDiscipline} />
      <KindControl kinds={SETUP_KINDS} {...form.bindField('kind')} />
      <TextField
        testID="setup-value"
        label={t(`records.setups.${kind}.value`)}
        placeholder={t(`records.setups.${kind}.valuePlaceholder`)}
        {...form.bindField('value')}
      />
      <TextField
        testID="record-notes"
        label={t('records.fields.notes')}
        placeholder={t(`records.setups.${kind}.notesPlaceholder`)}
        isOptional
        multiline
        {...form.bindField('notes')}
      />
    </RecordFormSheet>
  );
}
