import { getEvent } from '../../data/events';
import { setScorecardDate } from '../../data/scorecards';
import { removeRecord } from '../../domain/lists';
import { isMeasured } from '../../domain/marks/types';
import type { ResultSet, Scorecard } from '../../domain/scorecard/types';
import { useCollectionStore } from '../../hooks/useCollection';
import { useDraft } from '../../hooks/useDraft';
import { useProfile } from '../../hooks/useProfile';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useServices } from '../../hooks/useServices';
import { useShare } from '../../hooks/useShare';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatText';
import { useAddSetToRecords } from '../records/history/useAddSetToRecords';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { MenuSheet } from '../sheets/MenuSheet';
import { formatScorecardText } from './formatScorecardText';
import { SetFormSheet } from './SetFormSheet';

type SetMenuSheetProps = { resultSet: ResultSet; onLoad: () => void };

export function SetMenuSheet({ resultSet, onLoad }: SetMenuSheetProps) {
  const { clock } = useServices();
  const openSheet = useOpenSheet();
  const { shareText } = useShare();
  const units = useProfile((profile) => profile.units);
  const store = useCollectionStore('resultSets');
  const { draft, updateDraft } = useDraft(getEvent(resultSet.eventId));
  const dateOfBirth = useProfile((profile) => profile.dateOfBirth);
  const { saveRecord } = useRecordActions(store);
  const addSetToRecords = useAddSetToRecords();
  const hasMarks = Object.values(resultSet.entries).some(isMeasured);

  function renameSet(name: string, scorecard: Scorecard) {
    const isSaved = saveRecord({
      ...resultSet,
      ...scorecard,
      name,
      updatedAt: clock.getWallTimeMs(),
    });
    if (isSaved && draft.resultSetId === resultSet.id) {
      updateDraft((current) => setScorecardDate(current, scorecard.date, dateOfBirth));
    }
    return isSaved;
  }

  const renameSheet = (
    <SetFormSheet
      title={t('calculator.sets.rename')}
      initialName={resultSet.name}
      scorecard={resultSet}
      onSubmit={renameSet}
    />
  );
  // Deletion asks first, because an undo after another save could exceed the limit per event.
  const deleteSheet = (
    <ConfirmSheet
      title={t('calculator.sets.delete.title')}
      message={t('calculator.sets.delete.message', { name: resultSet.name })}
      confirmLabel={t('common.delete')}
      onConfirm={() => store.update((sets) => removeRecord(sets, resultSet.id))}
    />
  );

  return (
    <MenuSheet
      title={resultSet.name}
      subtitle={formatDate(resultSet.date)}
      items={[
        {
          testID: 'set-load',
          icon: 'open-outline',
          title: t('calculator.sets.load'),
          onPress: onLoad,
        },
        hasMarks && {
          testID: 'set-add-to-records',
          icon: 'medal-outline',
          title: t('records.merge.action'),
          onPress: () => addSetToRecords(resultSet),
        },
        {
          testID: 'set-share',
          icon: 'share-outline',
          title: t('calculator.share.action'),
          onPress: () => shareText(formatScorecardText(resultSet, units)),
        },
        {
          testID: 'set-rename',
          icon: 'create-outline',
          title: t('calculator.sets.rename'),
          onPress: () => openSheet(renameSheet),
        },
        {
          testID: 'set-delete',
          icon: 'trash-outline',
          title: t('common.delete'),
          isDestructive: true,
          onPress: () => openSheet(deleteSheet),
        },
      ]}
    />
  );
}
