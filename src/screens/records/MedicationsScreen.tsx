import orderBy from 'lodash/orderBy';
import { DeclarationCard } from '../../components/records/medications/DeclarationCard';
import { MedicationFormSheet } from '../../components/records/medications/MedicationFormSheet';
import { MedicationRow } from '../../components/records/medications/MedicationRow';
import { RecordListScreen } from '../../components/records/RecordListScreen';
import {
  createDeclaration,
  getMedicationStatus,
  MEDICATION_STATUSES,
} from '../../domain/records/medications';
import { useCollection } from '../../hooks/useCollection';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';

export function MedicationsScreen() {
  const today = useToday();
  const medications = orderBy(useCollection('medications'), 'startDate', 'desc');
  const declaration = createDeclaration(medications, today);

  return (
    <RecordListScreen
      tab="medications"
      addSheet={<MedicationFormSheet />}
      header={medications.length > 0 ? <DeclarationCard declaration={declaration} /> : undefined}
      sections={MEDICATION_STATUSES.map((status) => ({
        key: status,
        title: t(`records.medications.statuses.${status}`),
        data: medications.filter((medication) => getMedicationStatus(medication, today) === status),
      }))}
      renderRow={(medication) => <MedicationRow medication={medication} />}
    />
  );
}
