import { useState } from 'react';
import { formatRemainingTime } from '../../../domain/timers/duration';
import { useStores } from '../../../hooks/useStores';
import { Text } from '../../common/Text';
import { useElapsedMs } from '../useElapsedMs';

/** Counts down from `durationMs`, starting when it mounts. */
export function PreparationCountdown({ durationMs }: { durationMs: number }) {
  const { timerClock } = useStores();
  const [checkpoint] = useState(() => timerClock.createRunningCheckpoint(0));
  const elapsedMs = useElapsedMs(checkpoint);
  return (
    <Text role="timer" variant="giant" isNumeric>
      {formatRemainingTime(durationMs - elapsedMs)}
    </Text>
  );
}
