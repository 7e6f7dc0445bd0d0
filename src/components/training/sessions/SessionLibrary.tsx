import { useOpenSheet } from '../../../hooks/useSheet';
import { SessionList } from './SessionList';
import { SessionRow } from './SessionRow';
import { SessionSheet } from './SessionSheet';
import { StartCircuitButton } from './StartCircuitButton';

export function SessionLibrary() {
  const openSheet = useOpenSheet();
  return (
    <SessionList
      renderRow={(session) => (
        <SessionRow
          testID={`library-${session.id}`}
          session={session}
          onPress={() => openSheet(<SessionSheet session={session} />)}
        >
          {session.type === 'circuit' && <StartCircuitButton session={session} />}
        </SessionRow>
      )}
    />
  );
}
