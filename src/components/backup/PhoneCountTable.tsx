import { t } from '../../i18n';
import { CountTable } from './CountTable';
import { useRecordCounts } from './useRecordCounts';

export function PhoneCountTable() {
  const counts = useRecordCounts();
  const unknownText = t('backup.table.unknown');
  return <CountTable columns={[{ label: t('backup.table.entries'), counts, unknownText }]} />;
}
