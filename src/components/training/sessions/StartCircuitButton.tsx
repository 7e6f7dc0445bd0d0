import { toCircuitPlan } from '../../../domain/training/sessions';
import type { SessionContent } from '../../../domain/training/types';
import { t } from '../../../i18n';
import { RowIconButton } from '../../common/RowIconButton';
import { useStartPlan } from '../../timers/intervals/useStartPlan';

type StartCircuitButtonProps = { session: SessionContent; isLast?: boolean };

export function StartCircuitButton({ session, isLast }: StartCircuitButtonProps) {
  const startPlan = useStartPlan();
  return (
    <RowIconButton
      testID="session-start"
      isLast={isLast}
      icon="play-circle"
      size={30}
      color="sprints"
      label={t('training.library.start', { name: session.name })}
      onPress={() => startPlan(toCircuitPlan(session))}
    />
  );
}
