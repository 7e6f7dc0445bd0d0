import { memo } from 'react';
import styled from 'styled-components/native';
import type { CombinedEvent } from '../../domain/events/types';
import { formatMark, formatTime } from '../../domain/marks/formatMark';
import { findRequiredImperialText } from '../../domain/marks/imperial';
import type { Mark } from '../../domain/marks/types';
import { findRequirement, type Requirement } from '../../domain/scorecard/findRequirement';
import type { ScorecardSummary } from '../../domain/scorecard/summarizeScorecard';
import type { Draft } from '../../domain/scorecard/types';
import { getRaceDistanceM } from '../../domain/scoring/scoreMark';
import { getTimeAt, LAP_DISTANCES_M } from '../../domain/scoring/splits';
import { isBeyondWorldRecord } from '../../domain/scoring/worldRecord';
import { useProfile } from '../../hooks/useProfile';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatRowName } from '../../i18n/formatEquipment';
import { joinDetails } from '../../i18n/formatText';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Fill } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RacePlan } from '../reverse/RacePlan';
import { Sheet } from '../sheets/Sheet';

const OUTCOME_STYLES = {
  reached: { tone: 'positive', icon: 'checkmark-circle' },
  'any-mark': { tone: 'positive', icon: 'flag' },
  unrealistic: { tone: 'negative', icon: 'alert-circle' },
  unreachable: { tone: 'negative', icon: 'alert-circle' },
} as const;

const Banner = styled(Card)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  margin-top: ${spacing.xs}px;
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radii.md}px;
`;

type MarkBannerProps = { event: CombinedEvent; requirement: Requirement; mark: Mark };

function MarkBanner({ event, requirement, mark }: MarkBannerProps) {
  const openSheet = useOpenSheet();
  const units = useProfile((profile) => profile.units);
  const { parameters, isHandTimed, points, targetTotal } = requirement;
  const { discipline } = parameters;
  const markText = formatMark(mark, discipline.kind, isHandTimed);
  const race =
    discipline.group === 'distance'
      ? { time: mark, distanceM: getRaceDistanceM(parameters) }
      : null;

  function getDetail(): string {
    if (isBeyondWorldRecord(mark, parameters, event.sex, isHandTimed))
      return t('reverse.beyondRecord');
    if (!race)
      return joinDetails(
        formatRowName(parameters),
        findRequiredImperialText(mark, discipline, units),
      );
    return t('calculator.banner.lap', {
      time: formatTime(getTimeAt(LAP_DISTANCES_M[event.venue], race)),
    });
  }

  const banner = (
    <Banner testID="requirement" $tone="accent" accessible={!race}>
      <Icon name="flag" color="accentText" />
      <Fill>
        <Text>
          {t(`calculator.banner.${discipline.kind}`)}{' '}
          <Text weight="bold" color="accentText">
            {markText}
          </Text>{' '}
          {t('calculator.banner.forTotal', { targetTotal })}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(t('marks.points', { count: points }), getDetail())}
        </Text>
      </Fill>
      {race && <Icon name="chevron-forward" size={18} color="muted" />}
    </Banner>
  );
  if (!race) return banner;

  const splitsSheet = (
    <Sheet
      title={t('calculator.banner.splitsTitle', {
        discipline: formatRowName(parameters),
        mark: markText,
      })}
    >
      <RacePlan race={race} venue={event.venue} />
    </Sheet>
  );
  return (
    <Touchable
      accessibilityHint={t('calculator.banner.splitsHint')}
      onPress={() => openSheet(splitsSheet)}
    >
      {banner}
    </Touchable>
  );
}

type RequirementBannerProps = { event: CombinedEvent; draft: Draft; summary: ScorecardSummary };

/** States what the one blank row needs for the target total; renders nothing otherwise. */
export const RequirementBanner = memo(function RequirementBanner({
  event,
  draft,
  summary,
}: RequirementBannerProps) {
  const requirement = findRequirement(draft, summary, event.sex);
  if (!requirement) return null;

  const { outcome, targetTotal, points, parameters } = requirement;
  if (outcome.kind === 'mark') {
    return <MarkBanner event={event} requirement={requirement} mark={outcome.mark} />;
  }

  const { tone, icon } = OUTCOME_STYLES[outcome.kind];
  const values = { targetTotal, points, discipline: formatRowName(parameters) };
  return (
    <Banner testID="requirement" $tone={tone} accessible>
      <Icon name={icon} color={tone} />
      <Fill>
        <Text weight="bold">{t(`calculator.banner.${outcome.kind}.title`, values)}</Text>
        <Text variant="caption" color="muted">
          {t(`calculator.banner.${outcome.kind}.message`, values)}
        </Text>
      </Fill>
    </Banner>
  );
});
