import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import partition from 'lodash/partition';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { VirtualList } from '../../components/common/VirtualList';
import { CompetitionRow } from '../../components/competitions/CompetitionRow';
import { CreateCompetitionSheet } from '../../components/competitions/settings/CreateCompetitionSheet';
import { getEvent } from '../../data/events';
import { sortCompetitions } from '../../domain/competition/editCompetition';
import type { Competition } from '../../domain/competition/types';
import { useCollectionWhileFocused } from '../../hooks/useCollectionWhileFocused';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatEventTitle } from '../../i18n/formatText';

/** `eventId` lists that event's competitions first, and is the event of a new competition. */
type CompetitionListScreenProps = StaticScreenProps<{ eventId: string } | undefined>;

export function CompetitionListScreen({ route }: CompetitionListScreenProps) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const eventId = route.params?.eventId;
  const [eventCompetitions, otherCompetitions] = partition(
    sortCompetitions(useCollectionWhileFocused('competitions')),
    (competition) => competition.eventId === eventId,
  );

  const openCompetition = useLatestCallback(({ id }: Competition): void =>
    navigation.navigate('Competition', { competitionId: id }),
  );

  return (
    <Screen
      title={t('competitions.title')}
      isScrollable={false}
      footer={
        <Button
          testID="competition-create"
          icon="add"
          label={t('competitions.form.createTitle')}
          onPress={() =>
            openSheet(<CreateCompetitionSheet eventId={eventId} onCreate={openCompetition} />)
          }
        />
      }
    >
      <VirtualList
        sections={[
          {
            key: 'event',
            title: eventId && formatEventTitle(getEvent(eventId)),
            data: eventCompetitions,
          },
          {
            key: 'other',
            title: eventId && t('competitions.otherEvents'),
            data: otherCompetitions,
          },
        ]}
        renderRow={(competition) => (
          <CompetitionRow competition={competition} onSelect={openCompetition} />
        )}
        emptyState={
          <EmptyState
            icon="podium"
            title={t('competitions.empty.title')}
            message={t('competitions.empty.message')}
          />
        }
      />
    </Screen>
  );
}
