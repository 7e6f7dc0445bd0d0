import { toCircuit } from '../../../domain/training/sessions';
import type { SessionContent } from '../../../domain/training/types';
import { t } from '../../../i18n';
import { RowIconButton } from '../../common/RowIconButton';
import { useStartCircuit } from '../../timers/useStartCircuit';

type StartCircuitButtonProps = { session: SessionContent; isLast?: boolean };

export function StartCircuitButton({ session, isLast }: StartCircuitButtonProps) {
  const startCircuit = useStartCircuit();
  return (
    <RowIconButton
      testID="session-start"
      isLast={isLast}
      icon="play-circle"
      size={30}
      color="sprints"
      label={t('training.library.start', { name: session.name })}
      onPress={() => startCircuit(toCircuit(session))}
    />
  );
}
