import { getDiscipline } from '../../data/disciplines';
import type { ImplementSpecification } from '../../domain/events/equipment';
import { useProfile } from '../../hooks/useProfile';
import { formatWeight } from '../../i18n/formatEquipment';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { GroupBar } from '../marks/GroupBar';

type ImplementRowProps = { implement: ImplementSpecification; onPress: () => void };

/** Implements are specified in metric units, so an imperial profile displays both. */
export function ImplementRow({
  implement: { disciplineId, weightKg },
  onPress,
}: ImplementRowProps) {
  const units = useProfile((profile) => profile.units);
  return (
    <ListRow
      testID={`implement-${disciplineId}`}
      leading={<GroupBar $group="throws" />}
      title={getDiscipline(disciplineId).name}
      subtitle={units === 'imperial' ? formatWeight(weightKg, 'metric') : undefined}
      trailing={
        <Row $gap="sm">
          <Text variant="large" isNumeric>
            {formatWeight(weightKg, units)}
          </Text>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
      }
      onPress={onPress}
    />
  );
}
