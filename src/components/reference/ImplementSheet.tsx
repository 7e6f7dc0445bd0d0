import { getDiscipline } from '../../data/disciplines';
import { findEquipment } from '../../data/equipment';
import type { EquipmentAge } from '../../domain/events/equipment';
import { SEXES, type DisciplineId, type Sex } from '../../domain/events/types';
import { REFERENCE_AGES, type ReferenceGroup } from '../../domain/reference/referenceGroup';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatEquipment } from '../../i18n/formatEquipment';
import { BLANK_TEXT } from '../../i18n/formatText';
import { ListCard } from '../common/ListCard';
import { TableHeader, TableRow } from '../common/TableRow';
import { Sheet } from '../sheets/Sheet';
import { formatAgeRange } from './formatReference';

type ImplementSheetProps = { disciplineId: DisciplineId; selectedGroup: ReferenceGroup };

/** A table of one implement's weight for both sexes and every age group. */
export function ImplementSheet({ disciplineId, selectedGroup }: ImplementSheetProps) {
  const units = useProfile((profile) => profile.units);

  function formatCell(sex: Sex, age: EquipmentAge): string {
    const equipment = findEquipment(disciplineId, sex, age);
    return equipment ? formatEquipment(equipment, units) : BLANK_TEXT;
  }

  return (
    <Sheet title={getDiscipline(disciplineId).name} subtitle={t('reference.implements.allGroups')}>
      <ListCard>
        <TableHeader
          labels={[t('reference.ageGroup'), ...SEXES.map((sex) => t(`events.sexes.${sex}`))]}
        />
        {REFERENCE_AGES.map((age) => (
          <TableRow
            key={age}
            testID={`implement-age-${age}`}
            cells={[formatAgeRange(age), ...SEXES.map((sex) => formatCell(sex, age))]}
            boldIndex={SEXES.indexOf(selectedGroup.sex) + 1}
            color={age === selectedGroup.age ? 'accentText' : 'text'}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
