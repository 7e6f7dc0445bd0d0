import sumBy from 'lodash/sumBy';
import styled from 'styled-components/native';
import { formatElapsedTime } from '../../../domain/timers/duration';
import { getPlanDurationMs, listRoundSteps } from '../../../domain/timers/phases';
import type { IntervalPlan } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import type { ColorName } from '../../../theme/colors';
import { Card } from '../../common/Card';
import { Fill, Row, Stack } from '../../common/Layout';
import { Text } from '../../common/Text';
import { getStepColor } from './describePlan';

const Timeline = styled(Fill)`
  flex-direction: row;
  gap: 2px;
  height: 14px;
  border-radius: 7px;
  overflow: hidden;
`;

const TimelineStep = styled.View<{ $color: ColorName }>`
  min-width: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

/** The duration of `plan`, above a timeline of one round. */
export function PlanSummary({ plan }: { plan: IntervalPlan }) {
  const steps = listRoundSteps(plan);
  const roundDuration = formatElapsedTime(sumBy(steps, 'durationMs'));

  return (
    <Card $gap="xs" accessible>
      <Stack>
        <Row $justify="space-between" $gap="sm">
          <Text variant="label">{t('timers.plan.total')}</Text>
          {plan.roundCount > 1 && (
            <Text variant="label">{t('timers.plan.perRound', { duration: roundDuration })}</Text>
          )}
        </Row>
        <Text testID="plan-total" variant="hero" isNumeric>
          {formatElapsedTime(getPlanDurationMs(plan))}
        </Text>
      </Stack>
      <Row $gap="md" aria-hidden>
        <Timeline>
          {steps.map((step, index) => (
            <TimelineStep
              key={index}
              $color={getStepColor(step)}
              style={{ flex: step.durationMs }}
            />
          ))}
        </Timeline>
        <Text weight="bold" isNumeric>
          × {plan.roundCount}
        </Text>
      </Row>
    </Card>
  );
}
