import { formatElapsedTime } from '../../../domain/timers/duration';
import { getItemCount, getPlanDurationMs } from '../../../domain/timers/phases';
import type { IntervalPlan } from '../../../domain/timers/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { Fill, Row } from '../../common/Layout';
import { Screen } from '../../common/Screen';
import { StatRow } from '../../common/StatRow';
import { formatPlanName } from './describePlan';
import { useStartPlan } from './useStartPlan';

export function FinishedRunView({ plan }: { plan: IntervalPlan }) {
  const store = useCollectionStore('intervalRun');
  const startPlan = useStartPlan();

  return (
    <Screen
      title={formatPlanName(plan)}
      footer={
        <Row $gap="sm">
          <Button
            testID="run-again"
            variant="secondary"
            label={t('timers.goAgain')}
            onPress={() => startPlan(plan)}
          />
          <Fill>
            <Button
              testID="run-done"
              label={t('common.done')}
              onPress={() => store.update(() => null)}
            />
          </Fill>
        </Row>
      }
    >
      <EmptyState
        icon="checkmark-done"
        title={t('timers.finished')}
        message={t(`timers.${plan.kind}.finishedMessage`)}
      />
      <Card>
        <StatRow
          stats={[
            { label: t(`timers.${plan.kind}.items`), value: String(getItemCount(plan)) },
            { label: t('timers.plan.rounds'), value: String(plan.roundCount) },
            { label: t('timers.plan.length'), value: formatElapsedTime(getPlanDurationMs(plan)) },
          ]}
        />
      </Card>
    </Screen>
  );
}
