import { INDOOR_HURDLES_ID } from '../../data/reference';
import type { HurdleSpecification } from '../../domain/events/equipment';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatText';
import { Card } from '../common/Card';
import { StatRow } from '../common/StatRow';
import { Text } from '../common/Text';
import { formatTrackDistance } from './formatReference';
import { DIMENSION_COLORS, HurdleDiagram } from './HurdleDiagram';
import { RaceHeading } from './RaceHeading';

const DIMENSION_NAMES = ['startOffset', 'spacing', 'finishOffset'] as const;

export function HurdleCard({ race }: { race: HurdleSpecification }) {
  const units = useProfile((profile) => profile.units);
  const { distanceM, hurdleCount, startOffsetM, hurdleSpacingM, finishOffsetM } = race;
  const dimensions = {
    startOffset: formatTrackDistance(startOffsetM, units),
    spacing: formatTrackDistance(hurdleSpacingM, units),
    finishOffset: formatTrackDistance(finishOffsetM, units),
  };

  return (
    <Card testID={`hurdles-${distanceM}`} $gap="sm">
      <RaceHeading
        title={t('marks.hurdleRace', { distanceM })}
        subtitle={joinDetails(
          t('reference.hurdles.hurdleCount', { count: hurdleCount }),
          race.disciplineId === INDOOR_HURDLES_ID && t('events.venues.indoor'),
        )}
        heightM={race.heightM}
      />
      <HurdleDiagram
        race={race}
        label={t('reference.hurdles.diagram', { hurdleCount, ...dimensions })}
      />
      <StatRow
        stats={DIMENSION_NAMES.map((name) => ({
          label: t(`reference.hurdles.${name}`),
          value: dimensions[name],
          color: DIMENSION_COLORS[name],
        }))}
      />
      {units === 'imperial' && (
        <Text variant="caption" color="muted" align="center">
          {t('reference.hurdles.metricLayout', { startOffsetM, hurdleSpacingM, finishOffsetM })}
        </Text>
      )}
    </Card>
  );
}
