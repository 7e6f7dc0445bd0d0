import some from 'lodash/some';
import { memo } from 'react';
import type { Discipline } from '../../../domain/events/types';
import { useCollectionSelector } from '../../../hooks/useCollection';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { IconButton } from '../../common/IconButton';
import { DisciplineNotesSheet } from './DisciplineNotesSheet';

type DisciplineNotesButtonProps = { discipline: Discipline; name: string };

/** Opens a calculator row's run-ups and cues. The icon is filled if there are any. */
export const DisciplineNotesButton = memo(function DisciplineNotesButton({
  discipline: { id: disciplineId, group },
  name,
}: DisciplineNotesButtonProps) {
  const openSheet = useOpenSheet();
  const hasSetups = useCollectionSelector('setups', (setups) => some(setups, { disciplineId }));
  const hasCues = useCollectionSelector('techniqueCues', (cues) => some(cues, { disciplineId }));
  const hasNotes = hasSetups || hasCues;

  return (
    <IconButton
      testID={`notes-${disciplineId}`}
      icon={hasNotes ? 'reader' : 'reader-outline'}
      size={22}
      color={group}
      label={t(hasNotes ? 'records.notes.open' : 'records.notes.openEmpty', { name })}
      onPress={() => openSheet(<DisciplineNotesSheet disciplineId={disciplineId} name={name} />)}
    />
  );
});
