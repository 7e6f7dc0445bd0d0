import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AthletesTab } from '../../components/competitions/athletes/AthletesTab';
import { NoAthletesTab } from '../../components/competitions/athletes/NoAthletesTab';
import type { CompetitionTab } from '../../components/competitions/CompetitionLayout';
import { MarksTab } from '../../components/competitions/entry/MarksTab';
import { StandingsTab } from '../../components/competitions/standings/StandingsTab';
import { useCollectionWhileFocused } from '../../hooks/useCollectionWhileFocused';

const TAB_COMPONENTS = { standings: StandingsTab, marks: MarksTab, athletes: AthletesTab };

export function CompetitionScreen({ route }: StaticScreenProps<{ competitionId: string }>) {
  const navigation = useNavigation();
  const competition = useCollectionWhileFocused('competitions').find(
    ({ id }) => id === route.params.competitionId,
  );
  const hasAthletes = Boolean(competition?.athletes.length);
  const [tab, setTab] = useState<CompetitionTab>(hasAthletes ? 'standings' : 'athletes');
  const isDeleted = !competition;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return null;
  if (!hasAthletes)
    return <NoAthletesTab tab={tab} competition={competition} onTabChange={setTab} />;

  // A tab holds a row index, which is only valid for one event.
  const Tab = TAB_COMPONENTS[tab];
  return <Tab key={competition.eventId} competition={competition} onTabChange={setTab} />;
}
