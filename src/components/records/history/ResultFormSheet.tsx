import * as v from 'valibot';
import { getEvent, isEventId } from '../../../data/events';
import {
  createBlankMark,
  createBlankTotal,
  getDefaultDisciplineId,
} from '../../../data/records/defaults';
import type { CalendarDate } from '../../../domain/dates';
import { getMainEventId } from '../../../domain/profile';
import { isTotal, type HistoryResult, type Performance } from '../../../domain/records/types';
import { useCollection, useCollectionStore } from '../../../hooks/useCollection';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from '../../forms/formSchemas';
import { TextField } from '../../forms/TextField';
import { KindControl } from '../fields/KindControl';
import { MarkFields } from '../performances/MarkFields';
import { createPerformanceSchema } from '../performances/performanceForm';
import { TotalFields } from '../performances/TotalFields';
import { RecordFormSheet } from '../RecordFormSheet';

const formSchema = v.object({
  performance: createPerformanceSchema<Performance>(),
  competition: createOptionalTextSchema(MAX_NAME_LENGTH),
});

type ResultFormSheetProps = {
  result?: HistoryResult;
  /** The discipline or event that a new result starts with. */
  subjectId?: string | null;
  onSave?: (result: HistoryResult) => void;
};

export function ResultFormSheet({ result, subjectId, onSave }: ResultFormSheetProps) {
  const store = useCollectionStore('historyResults');
  const profile = useCollection('profile');
  const today = useToday();
  const defaultSubjectIds = {
    mark: getDefaultDisciplineId(profile),
    total: getMainEventId(profile),
  };

  function createBlank(id: string, date: CalendarDate): Performance {
    return isEventId(id)
      ? createBlankTotal(getEvent(id), date, profile)
      : createBlankMark(id, date, profile);
  }

  const form = useSchemaForm(formSchema, {
    performance: result ?? createBlank(subjectId ?? defaultSubjectIds.mark, today),
    competition: result?.competition ?? '',
  });
  const { value, ...field } = form.bindField('performance');
  const kind = isTotal(value) ? 'total' : 'mark';

  function setKind(nextKind: typeof kind) {
    if (nextKind !== kind) field.onChange(createBlank(defaultSubjectIds[nextKind], value.date));
  }

  return (
    <RecordFormSheet
      tab="history"
      store={store}
      form={form}
      record={result}
      createRecord={(id, { performance, competition }) => ({ ...performance, competition, id })}
      onSave={onSave}
    >
      {!result && <KindControl kinds={['mark', 'total']} value={kind} onChange={setKind} />}
      {isTotal(value) ? (
        <TotalFields {...field} value={value} />
      ) : (
        <MarkFields {...field} value={value} />
      )}
      <TextField
        testID="result-competition"
        label={t('records.history.competition')}
        isOptional
        autoCapitalize="words"
        {...form.bindField('competition')}
      />
    </RecordFormSheet>
  );
}
