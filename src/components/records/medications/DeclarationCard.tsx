import type { Declaration } from '../../../domain/records/medications';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { TouchableCard } from '../../common/Card';
import { Text } from '../../common/Text';
import { Headline } from '../Headline';
import { DeclarationSheet } from './DeclarationSheet';

export function DeclarationCard({ declaration }: { declaration: Declaration }) {
  const openSheet = useOpenSheet();
  return (
    <TouchableCard
      testID="declaration-open"
      $tone="accent"
      $gap="sm"
      onPress={() => openSheet(<DeclarationSheet declaration={declaration} />)}
    >
      <Headline
        label={t('records.declaration.title')}
        value={String(declaration.medications.length)}
        unit={t('records.declaration.unit')}
      />
      <Text weight="bold" color="accentText">
        {t('records.declaration.open')}
      </Text>
    </TouchableCard>
  );
}
