import { useTranslation } from 'react-i18next';
import type { ResolvedEntry } from '../../../domain/training/schedule';
import { useOpenSheet } from '../../../hooks/useSheet';
import { IconButton } from '../../common/IconButton';
import { SessionRow } from '../sessions/SessionRow';
import { StartCircuitButton } from '../sessions/StartCircuitButton';
import { EntrySheet } from './EntrySheet';
import { useEntryActions } from './useEntryActions';

export function DayEntryRow({ entry, session }: ResolvedEntry) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { markDone, markNotDone } = useEntryActions({ entry, session });
  const isDone = entry.completion !== undefined;

  return (
    <SessionRow
      testID={`entry-${entry.sessionId}`}
      session={session}
      note={entry.completion?.note}
      onPress={() => openSheet(<EntrySheet entry={entry} session={session} />)}
    >
      {session.type === 'circuit' && !isDone && <StartCircuitButton session={session} />}
      <IconButton
        testID={`entry-checkbox-${entry.sessionId}`}
        role="checkbox"
        aria-checked={isDone}
        icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isDone ? 'positive' : 'muted'}
        label={t('training.schedule.isDone', { name: session.name })}
        onPress={() => (isDone ? markNotDone() : markDone(''))}
      />
    </SessionRow>
  );
}
