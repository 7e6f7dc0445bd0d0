import filter from 'lodash/filter';
import sortBy from 'lodash/sortBy';
import type { DisciplineId } from '../../../domain/events/types';
import { useCollection } from '../../../hooks/useCollection';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { EqualColumns } from '../../common/EqualColumns';
import { ListCard } from '../../common/ListCard';
import { Sheet } from '../../sheets/Sheet';
import { CueFormSheet } from './CueFormSheet';
import { CueRow, SetupRow } from './NoteRows';
import { getDefaultSetupKind, SetupFormSheet } from './SetupFormSheet';

type DisciplineNotesSheetProps = { disciplineId: DisciplineId; name: string };

/** The run-ups, blocks, cues and warm-ups of one discipline. */
export function DisciplineNotesSheet({ disciplineId, name }: DisciplineNotesSheetProps) {
  const openSheet = useOpenSheet();
  const setups = filter(useCollection('setups'), { disciplineId });
  const cues = sortBy(filter(useCollection('techniqueCues'), { disciplineId }), 'kind');

  return (
    <Sheet
      title={name}
      subtitle={t('records.notes.subtitle')}
      footer={
        <EqualColumns>
          <Button
            testID="notes-add-setup"
            variant="secondary"
            icon="add"
            label={t(`records.notes.add.${getDefaultSetupKind(disciplineId)}`)}
            onPress={() => openSheet(<SetupFormSheet disciplineId={disciplineId} />)}
          />
          <Button
            testID="notes-add-cue"
            variant="secondary"
            icon="add"
            label={t('records.notes.add.cue')}
            onPress={() => openSheet(<CueFormSheet disciplineId={disciplineId} />)}
          />
        </EqualColumns>
      }
    >
      {setups.length + cues.length === 0 ? (
        <EmptyState
          icon="reader"
          title={t('records.notes.empty.title')}
          message={t('records.notes.empty.message')}
        />
      ) : (
        <ListCard>
          {setups.map((setup) => (
            <SetupRow key={setup.id} setup={setup} />
          ))}
          {cues.map((cue) => (
            <CueRow key={cue.id} cue={cue} />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
