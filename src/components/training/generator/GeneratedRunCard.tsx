import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import styled from 'styled-components/native';
import { formatDuration } from '../../../domain/timers/duration';
import type { RunPattern } from '../../../domain/training/runPatterns';
import type { RecoveryType, SessionContent, SessionItem } from '../../../domain/training/types';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { getColor } from '../../../theme/colors';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { Row, Stack } from '../../common/Layout';
import { Text } from '../../common/Text';
import { formatSessionSummary } from '../formatSession';

const MAX_BAR_HEIGHT = 56;
/** The bars of a straight set are equal, so they only count its reps. */
const STRAIGHT_BAR_HEIGHT = 12;
/** Keeps the unit on the line of the last distance. */
const NO_BREAK_SPACE = '\u00A0';

const RepBar = styled.View<{ $height: number }>`
  flex: 1;
  height: ${({ $height }) => $height}px;
  border-radius: ${spacing.xs}px;
  background-color: ${getColor('accent')};
`;

type GeneratedRunCardProps = {
  pattern: RunPattern;
  session: SessionContent;
  recoveryType: RecoveryType;
};

/** Formats the recoveries of `items` as "3:00" or "2:00–4:00". */
function formatRecoveryRange(items: SessionItem[]): string {
  const durationsS = compact(items.map((item) => item.restS));
  const boundsS = uniq([Math.min(...durationsS), Math.max(...durationsS)]);
  return boundsS.map((durationS) => formatDuration(durationS)).join('–');
}

export function GeneratedRunCard({ pattern, session, recoveryType }: GeneratedRunCardProps) {
  const isShortScreen = useIsShortScreen();
  const maxDistanceM = Math.max(...pattern.distancesM);
  const isStraight = pattern.shape === 'straight';
  const maxHeight = isStraight ? STRAIGHT_BAR_HEIGHT : MAX_BAR_HEIGHT;

  return (
    <Card $tone="accent" $gap="md" accessible aria-live="polite">
      <Stack $gap="xs">
        <Text variant="label" color="accentText">
          {t(`training.generator.shapes.${pattern.shape}`)}
        </Text>
        <Text testID="generated-name" variant={isStraight ? 'hero' : 'large'}>
          {session.name.replaceAll(' ', NO_BREAK_SPACE)}
        </Text>
        <Text testID="generated-summary" weight="semiBold">
          {joinDetails(
            formatSessionSummary(session, 'metric'),
            t(`training.recoveries.${recoveryType}`, {
              duration: formatRecoveryRange(session.items),
            }),
          )}
        </Text>
      </Stack>
      {!isShortScreen && (
        <Row $gap="xs" $align="flex-end">
          {pattern.distancesM.map((distanceM, index) => (
            <RepBar key={index} $height={(maxHeight * distanceM) / maxDistanceM} />
          ))}
        </Row>
      )}
    </Card>
  );
}
