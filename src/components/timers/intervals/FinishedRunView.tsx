import styled from 'styled-components/native';
import { formatElapsedTime } from '../../../domain/timers/duration';
import { getItemCount, getPlanDurationMs } from '../../../domain/timers/phases';
import type { IntervalPlan } from '../../../domain/timers/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { t } from '../../../i18n';
import { getColor } from '../../../theme/colors';
import { radii } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Fill, Row, Stack } from '../../common/Layout';
import { Screen } from '../../common/Screen';
import { StatRow } from '../../common/StatRow';
import { Text } from '../../common/Text';
import { STROKE_WIDTH } from './CountdownRing';
import { formatPlanName } from './describePlan';
import { useStartPlan } from './useStartPlan';

const Summary = styled(Stack)`
  flex-grow: 1;
`;

const CompleteRing = styled.View`
  width: 250px;
  height: 250px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.pill}px;
  border: ${STROKE_WIDTH}px solid ${getColor('positive')};
  background-color: ${getColor('positiveTint')};
`;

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
      <Summary $gap="lg" $align="center" $justify="center">
        <CompleteRing>
          <Icon name="checkmark-done" size={64} color="positive" />
          <Text variant="display" role="heading">
            {t('timers.finished')}
          </Text>
        </CompleteRing>
        <Text color="muted" align="center">
          {t(`timers.${plan.kind}.finishedMessage`)}
        </Text>
      </Summary>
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
