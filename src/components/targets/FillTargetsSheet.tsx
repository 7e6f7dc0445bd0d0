import { scoreScorecard } from '../../data/scorecards';
import type { CombinedEvent } from '../../domain/events/types';
import { hasEntries, hasTargets } from '../../domain/scorecard/editScorecard';
import { distributeTargetTotal } from '../../domain/scorecard/fillTargets';
import { useDraft } from '../../hooks/useDraft';
import { useResultSets } from '../../hooks/useResultSets';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatDate, joinDetails } from '../../i18n/formatText';
import { useBestTargetItems } from '../records/bests/useBestTargetItems';
import { MenuSheet, type MenuItem } from '../sheets/MenuSheet';
import { TargetTotalSheet } from './TargetTotalSheet';
import { useCopyToTargets } from './useCopyToTargets';
import { useReplaceTargets } from './useReplaceTargets';

export function FillTargetsSheet({ event }: { event: CombinedEvent }) {
  const openSheet = useOpenSheet();
  const { draft, summary, rowParameters } = useDraft(event);
  const replaceTargets = useReplaceTargets(event);
  const copyToTargets = useCopyToTargets(event);
  const bestItems = useBestTargetItems(event);
  const resultSets = useResultSets(event.id).filter(hasEntries);
  const [latestSet] = resultSets;

  function describeDistribution(): string {
    if (summary.rows.some((row) => row.target)) return t('calculator.targets.likeTargets');
    if (latestSet) return t('calculator.targets.likeSet', { name: latestSet.name });
    return t('calculator.targets.evenly');
  }

  function distributeTotal(targetTotal: number) {
    const latestRows = latestSet ? scoreScorecard(latestSet).rows : [];
    const weights = summary.rows.map(
      (row, index) => row.targetPoints ?? latestRows[index]?.points ?? null,
    );
    const targets = distributeTargetTotal(targetTotal, rowParameters, weights);
    replaceTargets({ targets, targetTotal }, t('calculator.targets.filled'));
  }

  return (
    <MenuSheet
      title={t('calculator.targets.fillTitle')}
      items={[
        {
          testID: 'fill-from-total',
          icon: 'git-network-outline',
          title: t('calculator.targets.spread'),
          subtitle: describeDistribution(),
          onPress: () =>
            openSheet(
              <TargetTotalSheet
                event={event}
                hint={describeDistribution()}
                onSubmit={distributeTotal}
              />,
            ),
        },
        ...bestItems,
        ...resultSets.map((resultSet): MenuItem => ({
          icon: 'bookmark-outline',
          title: resultSet.name,
          subtitle: joinDetails(
            formatDate(resultSet.date),
            t('marks.points', { count: scoreScorecard(resultSet).total }),
          ),
          onPress: () => copyToTargets(resultSet.entries),
        })),
        hasTargets(draft) && {
          testID: 'clear-targets',
          icon: 'trash-outline',
          title: t('calculator.targets.clear'),
          isDestructive: true,
          onPress: () =>
            replaceTargets({ targets: {}, targetTotal: null }, t('calculator.targets.cleared')),
        },
      ]}
    />
  );
}
