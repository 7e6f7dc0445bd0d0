import { HurdleCard } from '../../components/reference/HurdleCard';
import { useReferenceGroup } from '../../components/reference/ReferenceGroupProvider';
import { SpecificationScreen } from '../../components/reference/SpecificationScreen';
import { SteeplechaseCard } from '../../components/reference/SteeplechaseCard';
import { listHurdleRaces, listSteeplechaseRaces } from '../../data/reference';
import { t } from '../../i18n';

export function HurdlesScreen() {
  const { group } = useReferenceGroup();
  return (
    <SpecificationScreen title={t('reference.hurdles.title')}>
      {listHurdleRaces(group).map((race) => (
        <HurdleCard key={race.disciplineId} race={race} />
      ))}
      {listSteeplechaseRaces(group).map((race) => (
        <SteeplechaseCard key={race.distanceM} race={race} />
      ))}
    </SpecificationScreen>
  );
}
