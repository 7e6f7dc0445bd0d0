import { formatStopwatchTime } from '../../../domain/timers/stopwatch';
import type { Checkpoint } from '../../../domain/timers/types';
import { Text, type TextProps } from '../../common/Text';
import { useElapsedMs } from '../useElapsedMs';

const RENDER_INTERVAL_MS = 30;
const HOUR_MS = 3_600_000;
const ZERO_TEXT = '0:00.00';

type StopwatchDigitsProps = TextProps & {
  checkpoint: Checkpoint;
  /** Subtracted from the elapsed time, to display the current lap. */
  offsetMs?: number;
};

export function StopwatchDigits({
  checkpoint,
  offsetMs = 0,
  variant,
  ...textProps
}: StopwatchDigitsProps) {
  const elapsedMs = useElapsedMs(checkpoint, (currentMs) => currentMs + RENDER_INTERVAL_MS);
  const durationMs = Math.max(0, elapsedMs - offsetMs);
  const isTooWide = variant === 'giant' && durationMs >= HOUR_MS;

  return (
    <Text
      {...textProps}
      role="timer"
      variant={isTooWide ? 'hero' : variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      isNumeric
    >
      {formatStopwatchTime(durationMs).padStart(ZERO_TEXT.length, ZERO_TEXT)}
    </Text>
  );
}
