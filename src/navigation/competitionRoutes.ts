import { AthleteScorecardScreen } from '../screens/competitions/AthleteScorecardScreen';
import { CompetitionListScreen } from '../screens/competitions/CompetitionListScreen';
import { CompetitionScreen } from '../screens/competitions/CompetitionScreen';

export const competitionRoutes = {
  CompetitionList: CompetitionListScreen,
  Competition: CompetitionScreen,
  AthleteScorecard: AthleteScorecardScreen,
};
