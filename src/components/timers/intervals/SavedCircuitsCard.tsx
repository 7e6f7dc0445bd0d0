import sortBy from 'lodash/sortBy';
import { toCircuitPlan } from '../../../domain/training/sessions';
import type { Session } from '../../../domain/training/types';
import { useCollection } from '../../../hooks/useCollection';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { IconBadge } from '../../common/Badge';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { VirtualList } from '../../common/VirtualList';
import { Sheet } from '../../sheets/Sheet';
import { SessionRow } from '../../training/sessions/SessionRow';
import { useStartPlan } from './useStartPlan';

type SavedCircuitsSheetProps = { sessions: Session[]; onSelect: (session: Session) => void };

function SavedCircuitsSheet({ sessions, onSelect }: SavedCircuitsSheetProps) {
  const closeSheet = useCloseSheet();

  function selectSession(session: Session) {
    closeSheet();
    onSelect(session);
  }

  return (
    <Sheet
      title={t('timers.circuit.saved.title')}
      subtitle={t('timers.circuit.saved.hint')}
      isScrollable={false}
      isFullHeight={false}
    >
      <VirtualList
        sections={[{ key: 'circuits', data: sortBy(sessions, ({ name }) => name.toLowerCase()) }]}
        renderRow={(session) => (
          <SessionRow
            testID="saved-circuit"
            session={session}
            onPress={() => selectSession(session)}
          />
        )}
      />
    </Sheet>
  );
}

/** Starts a circuit session from the training library; renders nothing if there is none. */
export function SavedCircuitsCard() {
  const openSheet = useOpenSheet();
  const startPlan = useStartPlan();
  const sessions = useCollection('sessions').filter(({ type }) => type === 'circuit');
  if (sessions.length === 0) return null;

  const startSession = (session: Session) => startPlan(toCircuitPlan(session));
  return (
    <ListCard>
      <ListRow
        testID="saved-circuits"
        leading={<IconBadge icon="bookmark" color="jumps" />}
        title={t('timers.circuit.saved.title')}
        subtitle={t('timers.circuit.saved.count', { sessionCount: sessions.length })}
        onPress={() =>
          openSheet(<SavedCircuitsSheet sessions={sessions} onSelect={startSession} />)
        }
      />
    </ListCard>
  );
}
