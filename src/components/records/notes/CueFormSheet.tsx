import * as v from 'valibot';
import { getDefaultDisciplineId } from '../../../data/records/defaults';
import type { DisciplineId } from '../../../domain/events/types';
import { CUE_KINDS, type TechniqueCue } from '../../../domain/records/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useProfile } from '../../../hooks/useProfile';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { createRequiredTextSchema, MAX_NOTE_LENGTH } from '../../forms/formSchemas';
import { TextField } from '../../forms/TextField';
import { DisciplineField } from '../fields/DisciplineField';
import { KindControl } from '../fields/KindControl';
import { RecordFormSheet } from '../RecordFormSheet';

const formSchema = v.object({
  disciplineId: v.string(),
  kind: v.picklist(CUE_KINDS),
  text: createRequiredTextSchema(MAX_NOTE_LENGTH),
});

type CueFormSheetProps = {
  cue?: TechniqueCue;
  /** The discipline that a new cue starts with. */
  disciplineId?: DisciplineId;
};

export function CueFormSheet({ cue, disciplineId }: CueFormSheetProps) {
  const store = useCollectionStore('techniqueCues');
  const initialId = useProfile((profile) => disciplineId ?? getDefaultDisciplineId(profile));
  const form = useSchemaForm(formSchema, cue ?? { disciplineId: initialId, kind: 'cue', text: '' });
  const { kind } = form.values;

  return (
    <RecordFormSheet
      tab="cues"
      store={store}
      form={form}
      record={cue}
      createRecord={(id, fields) => ({ id, ...fields })}
    >
      <DisciplineField {...form.bindField('disciplineId')} />
      <KindControl kinds={CUE_KINDS} {...form.bindField('kind')} />
      <TextField
        testID="cue-text"
        label={t(`records.cues.${kind}.text`)}
        placeholder={t(`records.cues.${kind}.placeholder`)}
        multiline
        {...form.bindField('text')}
      />
    </RecordFormSheet>
  );
}
