import compact from 'lodash/compact';
import type { Medication } from '../../../domain/records/types';
import { useOpenSheet } from '../../../hooks/useSheet';
import { joinDetails } from '../../../i18n/formatText';
import { IconBadge } from '../../common/Badge';
import { ListRow } from '../../common/ListRow';
import { formatPeriod } from './formatDeclaration';
import { MedicationFormSheet } from './MedicationFormSheet';

const KIND_BADGES = {
  medication: { icon: 'medkit', color: 'jumps' },
  supplement: { icon: 'leaf', color: 'positive' },
} as const;

export function MedicationRow({ medication }: { medication: Medication }) {
  const openSheet = useOpenSheet();
  const { kind, name, dose, notes } = medication;
  return (
    <ListRow
      testID="medication"
      leading={<IconBadge {...KIND_BADGES[kind]} />}
      title={name}
      subtitle={compact([dose, joinDetails(formatPeriod(medication), notes)]).join('\n')}
      subtitleLineCount={4}
      onPress={() => openSheet(<MedicationFormSheet medication={medication} />)}
    />
  );
}
