import mean from 'lodash/mean';
import styled from 'styled-components/native';
import { formatReactionTime } from '../../../domain/timers/reactionTime';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { t } from '../../../i18n';
import type { ColorName } from '../../../theme/colors';
import { Card } from '../../common/Card';
import { Fill, Row, Stack } from '../../common/Layout';
import { Text } from '../../common/Text';
import { ReactionTime } from './ReactionTime';

const Container = styled(Card)`
  flex-grow: 1;
  justify-content: space-between;
`;

const TrialNumber = styled(Text)`
  min-width: 20px;
`;

const Bar = styled.View<{ $fraction: number; $color: ColorName }>`
  flex-shrink: 1;
  width: ${({ $fraction }) => Math.round($fraction * 100)}%;
  height: 10px;
  border-radius: 5px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

/** The mean of a finished set of trials, above one bar for each. */
export function TrialResults({ reactionsMs }: { reactionsMs: number[] }) {
  const isShortScreen = useIsShortScreen();
  const bestMs = Math.min(...reactionsMs);
  const worstMs = Math.max(...reactionsMs);

  return (
    <Container testID="trial-results" $gap="xs">
      <Stack $align="center" accessible>
        <Text variant="label">{t('timers.reaction.meanTime')}</Text>
        <ReactionTime reactionMs={mean(reactionsMs)} variant={isShortScreen ? 'hero' : 'giant'} />
      </Stack>
      {reactionsMs.map((reactionMs, index) => (
        <Row key={index} $gap="md" accessible>
          <TrialNumber variant="caption" color="muted" align="right" isNumeric>
            {index + 1}
          </TrialNumber>
          <Fill>
            <Row $gap="sm">
              <Bar
                $fraction={reactionMs / worstMs}
                $color={reactionMs === bestMs ? 'positive' : 'accent'}
              />
              {reactionMs === bestMs && (
                <Text variant="label" color="positive">
                  {t('timers.best')}
                </Text>
              )}
            </Row>
          </Fill>
          <Text weight="bold" isNumeric>
            {formatReactionTime(reactionMs)}
          </Text>
        </Row>
      ))}
    </Container>
  );
}
