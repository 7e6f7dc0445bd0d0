import omit from 'lodash/omit';
import * as v from 'valibot';
import { BEST_TYPES, type Best, type RecordedMark } from '../../../domain/records/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '../../forms/formSchemas';
import { TextField } from '../../forms/TextField';
import { MarkFields } from '../performances/MarkFields';
import { createPerformanceSchema } from '../performances/performanceForm';
import { RecordFormSheet } from '../RecordFormSheet';
import { BestTypeChips } from './BestTypeChips';

const formSchema = v.object({
  type: v.picklist(BEST_TYPES),
  performance: createPerformanceSchema<RecordedMark>(),
  venue: createOptionalTextSchema(MAX_NAME_LENGTH),
});

type BestFormSheetProps = {
  /** A stored best to edit, or the initial values of a new one. */
  best: Best | Omit<Best, 'id'>;
  onSave?: (best: Best) => void;
};

export function BestFormSheet({ best, onSave }: BestFormSheetProps) {
  const store = useCollectionStore('bests');
  const form = useSchemaForm(formSchema, {
    type: best.type,
    // An edited best is detached from its set, so that adding the set again does not remove it.
    performance: omit(best, 'resultSetId'),
    venue: best.venue,
  });

  return (
    <RecordFormSheet
      tab="bests"
      store={store}
      form={form}
      record={'id' in best ? best : undefined}
      createRecord={(id, { performance, ...fields }) => ({ ...performance, ...fields, id })}
      onSave={onSave}
    >
      <BestTypeChips {...form.bindField('type')} />
      <MarkFields {...form.bindField('performance')} />
      <TextField
        testID="best-venue"
        label={t('records.bests.venue')}
        isOptional
        autoCapitalize="words"
        {...form.bindField('venue')}
      />
    </RecordFormSheet>
  );
}
