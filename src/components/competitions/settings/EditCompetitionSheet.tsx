import omit from 'lodash/omit';
import type { Competition } from '../../../domain/competition/types';
import { removeRecord } from '../../../domain/lists';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { ConfirmSheet } from '../../sheets/ConfirmSheet';
import { useStoredCompetition, useUpdateCompetition } from '../useCompetitions';
import { CompetitionFormSheet } from './CompetitionFormSheet';

export function EditCompetitionSheet({
  competition: initialCompetition,
}: {
  competition: Competition;
}) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const store = useCollectionStore('competitions');
  const competition = useStoredCompetition(initialCompetition);
  const updateCompetition = useUpdateCompetition(competition.id);

  function deleteCompetition() {
    if (store.update((competitions) => removeRecord(competitions, competition.id))) closeSheet();
  }

  /** Returns false, so that the form stays open if the user cancels. */
  function confirmDeletion(): boolean {
    openSheet(
      <ConfirmSheet
        title={t('competitions.form.delete.title')}
        message={t('competitions.form.delete.message', { name: competition.name })}
        confirmLabel={t('common.delete')}
        onConfirm={deleteCompetition}
      />,
    );
    return false;
  }

  return (
    <CompetitionFormSheet
      title={t('competitions.form.editTitle')}
      initialSettings={omit(competition, ['id', 'athletes', 'expectedMark'])}
      athletes={competition.athletes}
      onSubmit={(settings) => updateCompetition(() => settings)}
      onDelete={confirmDeletion}
    />
  );
}
