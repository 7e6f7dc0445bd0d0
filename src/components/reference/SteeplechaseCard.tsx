import type { SteeplechaseSpecification } from '../../domain/events/equipment';
import { t } from '../../i18n';
import { Card } from '../common/Card';
import { RaceHeading } from './RaceHeading';

export function SteeplechaseCard({ race }: { race: SteeplechaseSpecification }) {
  const { distanceM, heightM, hurdleCount, waterJumpCount } = race;
  return (
    <Card testID={`steeplechase-${distanceM}`}>
      <RaceHeading
        title={t('marks.steeplechaseRace', { distanceM })}
        subtitle={t('reference.hurdles.barrierCounts', { hurdleCount, waterJumpCount })}
        heightM={heightM}
      />
    </Card>
  );
}
