import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';

export function useOpenScorecard(competitionId: string) {
  const navigation = useNavigation();
  return useLatestCallback((athleteId: string): void =>
    navigation.navigate('AthleteScorecard', { competitionId, athleteId }),
  );
}
