import { getEvent } from '../../../data/events';
import { getEventDefaults } from '../../../domain/competition/editCompetition';
import type { Competition } from '../../../domain/competition/types';
import { getMainEventId } from '../../../domain/profile';
import { useCollection, useCollectionStore } from '../../../hooks/useCollection';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import type { CompetitionSettings } from './competitionFormSchema';
import { CompetitionFormSheet } from './CompetitionFormSheet';

type CreateCompetitionSheetProps = {
  /** Defaults to the profile's main event. */
  eventId?: string;
  onCreate: (competition: Competition) => void;
};

export function CreateCompetitionSheet({ eventId, onCreate }: CreateCompetitionSheetProps) {
  const { createId } = useServices();
  const { saveRecord } = useRecordActions(useCollectionStore('competitions'));
  const profile = useCollection('profile');
  const today = useToday();
  const event = getEvent(eventId ?? getMainEventId(profile));

  function createCompetition(settings: CompetitionSettings): boolean {
    const competition = { ...settings, id: createId(), expectedMark: null, athletes: [] };
    const isSaved = saveRecord(competition);
    if (isSaved) onCreate(competition);
    return isSaved;
  }

  return (
    <CompetitionFormSheet
      title={t('competitions.form.createTitle')}
      submitLabel={t('competitions.form.create')}
      initialSettings={{
        name: '',
        eventId: event.id,
        date: today,
        handTimedDisciplineIds: [],
        ...getEventDefaults(event, profile.defaultEditionId),
      }}
      athletes={[]}
      onSubmit={createCompetition}
    />
  );
}
