import styled from 'styled-components/native';
import type { Declaration } from '../../../domain/records/medications';
import { MEDICATION_KINDS, type Medication } from '../../../domain/records/types';
import { useShare } from '../../../hooks/useShare';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Notice } from '../../common/Notice';
import { Text } from '../../common/Text';
import { VirtualList } from '../../common/VirtualList';
import { Sheet } from '../../sheets/Sheet';
import { formatDeclaration, formatPeriod } from './formatDeclaration';

const RowContainer = styled.View`
  padding: ${spacing.md}px 0;
`;

/** Shows every field in full, to be copied onto the form. */
function DeclarationRow({ medication }: { medication: Medication }) {
  const { name, dose, notes } = medication;
  return (
    <RowContainer testID="declared-medication" accessible>
      <Text variant="heading">{name}</Text>
      {dose ? <Text>{dose}</Text> : null}
      <Text variant="caption" color="muted">
        {joinDetails(formatPeriod(medication), notes)}
      </Text>
    </RowContainer>
  );
}

export function DeclarationSheet({ declaration }: { declaration: Declaration }) {
  const { shareText } = useShare();
  const { medications } = declaration;

  return (
    <Sheet
      title={t('records.declaration.title')}
      isScrollable={false}
      isFullHeight={false}
      footer={
        medications.length > 0 && (
          <Button
            testID="declaration-share"
            icon="share-outline"
            label={t('calculator.share.action')}
            onPress={() => shareText(formatDeclaration(declaration))}
          />
        )
      }
    >
      <VirtualList
        header={
          <Notice
            message={t('records.declaration.period', { period: formatPeriod(declaration) })}
          />
        }
        sections={MEDICATION_KINDS.map((kind) => ({
          key: kind,
          title: t(`records.declaration.sections.${kind}`),
          data: medications.filter((medication) => medication.kind === kind),
        }))}
        renderRow={(medication) => <DeclarationRow medication={medication} />}
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            title={t('records.declaration.empty.title')}
            message={t('records.declaration.empty.message')}
          />
        }
      />
    </Sheet>
  );
}
