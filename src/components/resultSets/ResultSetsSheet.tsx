import type { CombinedEvent } from '../../domain/events/types';
import {
  extractScorecard,
  hasUnsavedChanges,
  MAX_RESULT_SETS_PER_EVENT,
} from '../../domain/scorecard/resultSets';
import type { Draft, ResultSet } from '../../domain/scorecard/types';
import { useDraft } from '../../hooks/useDraft';
import { useResultSets } from '../../hooks/useResultSets';
import { useCloseSheet, useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { EmptyState } from '../common/EmptyState';
import { ListCard } from '../common/ListCard';
import { MenuSheet } from '../sheets/MenuSheet';
import { Sheet } from '../sheets/Sheet';
import { ResultSetRow } from './ResultSetRow';
import { SaveSetSheet } from './SaveSetSheet';

type ResultSetsSheetProps = {
  event: CombinedEvent;
  onLoad: (draft: Draft, message: string) => void;
};

export function ResultSetsSheet({ event, onLoad }: ResultSetsSheetProps) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const { draft } = useDraft(event);
  const resultSets = useResultSets(event.id);
  const isDraftUnsaved = hasUnsavedChanges(draft, resultSets);

  function loadSet(resultSet: ResultSet) {
    closeSheet();
    onLoad(
      { ...draft, ...extractScorecard(resultSet), resultSetId: resultSet.id },
      t('calculator.sets.loaded', { name: resultSet.name }),
    );
  }

  function confirmLoad(resultSet: ResultSet) {
    const loadAfterSave = (savedSet: ResultSet) =>
      loadSet(savedSet.id === resultSet.id ? savedSet : resultSet);

    openSheet(
      <MenuSheet
        title={t('calculator.sets.unsaved.title')}
        subtitle={t('calculator.sets.unsaved.message', { name: resultSet.name })}
        items={[
          {
            testID: 'load-save-first',
            icon: 'bookmark-outline',
            title: t('calculator.sets.unsaved.save'),
            onPress: () => openSheet(<SaveSetSheet event={event} onSave={loadAfterSave} />),
          },
          {
            testID: 'load-discard',
            icon: 'trash-outline',
            title: t('calculator.sets.unsaved.discard'),
            isDestructive: true,
            onPress: () => loadSet(resultSet),
          },
        ]}
      />,
    );
  }

  return (
    <Sheet
      title={t('calculator.sets.title')}
      subtitle={t('calculator.sets.count', {
        count: resultSets.length,
        max: MAX_RESULT_SETS_PER_EVENT,
      })}
    >
      {resultSets.length === 0 ? (
        <EmptyState
          icon="bookmark"
          title={t('calculator.sets.empty.title')}
          message={t('calculator.sets.empty.message')}
          action={
            isDraftUnsaved
              ? {
                  label: t('calculator.sets.save'),
                  onPress: () => openSheet(<SaveSetSheet event={event} />),
                }
              : { label: t('calculator.enterMarks'), onPress: closeSheet }
          }
        />
      ) : (
        <ListCard>
          {resultSets.map((resultSet) => (
            <ResultSetRow
              key={resultSet.id}
              resultSet={resultSet}
              isLoaded={resultSet.id === draft.resultSetId}
              onLoad={() => (isDraftUnsaved ? confirmLoad(resultSet) : loadSet(resultSet))}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
