import type { StaticScreenProps } from '@react-navigation/native';
import { AthleteScorecard } from '../../components/competitions/entry/AthleteScorecard';
import { useCollectionWhileFocused } from '../../hooks/useCollectionWhileFocused';

type AthleteScorecardScreenProps = StaticScreenProps<{ competitionId: string; athleteId: string }>;

export function AthleteScorecardScreen({ route }: AthleteScorecardScreenProps) {
  const { competitionId, athleteId } = route.params;
  const competition = useCollectionWhileFocused('competitions').find(
    ({ id }) => id === competitionId,
  );
  const athlete = competition?.athletes.find(({ id }) => id === athleteId);
  if (!competition || !athlete) return null;

  return <AthleteScorecard competition={competition} athlete={athlete} />;
}
