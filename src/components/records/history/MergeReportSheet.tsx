import compact from 'lodash/compact';
import type { MergeReport } from '../../../domain/records/mergeSetResults';
import { useCloseSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { EqualColumns } from '../../common/EqualColumns';
import { ListCard } from '../../common/ListCard';
import { Section } from '../../common/Section';
import { Text } from '../../common/Text';
import { Sheet } from '../../sheets/Sheet';
import { PerformanceRow } from '../performances/PerformanceRow';

type MergeReportSheetProps = { setName: string; report: MergeReport; onUndo: () => void };

/** Says what adding a result set changed in the history and bests. */
export function MergeReportSheet({ setName, report, onUndo }: MergeReportSheetProps) {
  const closeSheet = useCloseSheet();
  const { addedCount, correctedCount, newBests, bestTotal } = report;
  const hasNewBests = newBests.length > 0 || bestTotal !== null;
  const hasChanges = hasNewBests || addedCount + correctedCount > 0;

  const sentences = compact([
    addedCount > 0 && t('records.merge.added', { count: addedCount }),
    correctedCount > 0 && t('records.merge.corrected', { count: correctedCount }),
    addedCount + correctedCount === 0 && t('records.merge.alreadyAdded'),
    !hasNewBests && t('records.merge.noBests'),
  ]);

  function undoMerge() {
    closeSheet();
    onUndo();
  }

  return (
    <Sheet
      title={t(hasChanges ? 'records.merge.title' : 'records.merge.unchangedTitle')}
      subtitle={setName}
      footer={
        <EqualColumns>
          {hasChanges && (
            <Button
              testID="merge-undo"
              variant="secondary"
              label={t('common.undo')}
              onPress={undoMerge}
            />
          )}
          <Button testID="merge-done" label={t('common.done')} onPress={closeSheet} />
        </EqualColumns>
      }
    >
      <Card $tone={hasChanges ? 'positive' : 'plain'}>
        <Text testID="merge-summary" weight="semiBold">
          {sentences.join(' ')}
        </Text>
      </Card>
      {hasNewBests && (
        <Section title={t('records.merge.newBests')}>
          <ListCard>
            {bestTotal && (
              <PerformanceRow
                performance={bestTotal}
                subtitle={t('records.merge.bestTotal')}
                valueColor="accentText"
              />
            )}
            {newBests.map(({ mark, types }) => (
              <PerformanceRow
                key={mark.id}
                performance={mark}
                subtitle={joinDetails(
                  ...types.map((type) => t(`records.bests.types.${type}.label`)),
                )}
                valueColor={types.includes('PB') ? 'accentText' : 'text'}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Sheet>
  );
}
