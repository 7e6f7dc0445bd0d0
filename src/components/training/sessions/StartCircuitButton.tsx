import { useTranslation } from 'react-i18next';
import { toCircuit } from '../../../domain/training/sessions';
import type { SessionContent } from '../../../domain/training/types';
import { IconButton } from '../../common/IconButton';
import { useStartCircuit } from '../../timers/useStartCircuit';

export function StartCircuitButton({ session }: { session: SessionContent }) {
  const { t } = useTranslation();
  const startCircuit = useStartCircuit();
  return (
    <IconButton
      testID="session-start"
      icon="play-circle"
      size={30}
      color="sprints"
      label={t('training.library.start', { name: session.name })}
      onPress={() => startCircuit(toCircuit(session))}
    />
  );
}
