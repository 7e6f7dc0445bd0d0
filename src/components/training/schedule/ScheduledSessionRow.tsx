import type { ResolvedScheduledSession } from '../../../domain/training/schedule';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { RowIconButton } from '../../common/RowIconButton';
import { SessionRow } from '../sessions/SessionRow';
import { StartCircuitButton } from '../sessions/StartCircuitButton';
import { ScheduledSessionSheet } from './ScheduledSessionSheet';
import { useScheduledSessionActions } from './useScheduledSessionActions';

export function ScheduledSessionRow({ scheduledSession, session }: ResolvedScheduledSession) {
  const openSheet = useOpenSheet();
  const { markDone, markNotDone } = useScheduledSessionActions({ scheduledSession, session });
  const isDone = scheduledSession.completion !== undefined;

  return (
    <SessionRow
      testID={`entry-${scheduledSession.sessionId}`}
      session={session}
      note={scheduledSession.completion?.note}
      onPress={() =>
        openSheet(<ScheduledSessionSheet scheduledSession={scheduledSession} session={session} />)
      }
    >
      {session.type === 'circuit' && !isDone && (
        <StartCircuitButton session={session} isLast={false} />
      )}
      <RowIconButton
        testID={`entry-checkbox-${scheduledSession.sessionId}`}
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
