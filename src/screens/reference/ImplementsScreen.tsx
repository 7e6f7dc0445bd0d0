import { ListCard } from '../../components/common/ListCard';
import { Text } from '../../components/common/Text';
import { ImplementRow } from '../../components/reference/ImplementRow';
import { ImplementSheet } from '../../components/reference/ImplementSheet';
import { useReferenceGroup } from '../../components/reference/ReferenceGroupProvider';
import { SpecificationScreen } from '../../components/reference/SpecificationScreen';
import { UltraweightSection } from '../../components/reference/UltraweightSection';
import { findUltraweights, listImplements } from '../../data/reference';
import type { DisciplineId } from '../../domain/events/types';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';

export function ImplementsScreen() {
  const openSheet = useOpenSheet();
  const { group } = useReferenceGroup();
  const ultraweights = findUltraweights(group);

  function openImplementSheet(disciplineId: DisciplineId) {
    openSheet(<ImplementSheet disciplineId={disciplineId} selectedGroup={group} />);
  }

  return (
    <SpecificationScreen title={t('reference.implements.title')}>
      <ListCard>
        {listImplements(group).map((implement) => (
          <ImplementRow
            key={implement.disciplineId}
            implement={implement}
            onPress={() => openImplementSheet(implement.disciplineId)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        {t('reference.implements.hint')}
      </Text>
      {ultraweights && <UltraweightSection ultraweights={ultraweights} />}
    </SpecificationScreen>
  );
}
