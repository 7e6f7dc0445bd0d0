import type { StaticScreenProps } from '@react-navigation/native';
import { AthleteScorecard } from '../../components/competitions/entry/AthleteScorecard';
import { useCompetitionsWhileFocused } from '../../components/competitions/useCompetitions';

type AthleteScorecardScreenProps = StaticScreenProps<{ competitionId: string; athleteId: string }>;

export function AthleteScorecardScreen({ route }: AthleteScorecardScreenProps) {
  const { competitionId, athleteId } = route.params;
  const competition = useCompetitionsWhileFocused().find(({ id }) => id === competitionId);
  const athlete = competition?.athletes.find(({ id }) => id === athleteId);
  if (!competition || !athlete) return null;

  return <AthleteScorecard competition={competition} athlete={athlete} />;
}
