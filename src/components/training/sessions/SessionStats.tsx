import { formatDuration } from '../../../domain/timers/duration';
import { fromKilograms } from '../../../domain/training/loads';
import { calculateTotals } from '../../../domain/training/sessions';
import type { SessionContent } from '../../../domain/training/types';
import { useProfile } from '../../../hooks/useProfile';
import { t } from '../../../i18n';
import { BLANK_TEXT } from '../../../i18n/formatText';
import { StatRow } from '../../common/StatRow';
import { formatDistance } from '../formatSession';

const STAT_NAMES = {
  warmup: ['exercises', 'duration', 'distance'],
  run: ['reps', 'distance'],
  circuit: ['stations', 'rounds', 'duration'],
  weight: ['sets', 'reps', 'load'],
} as const;

export function SessionStats({ session }: { session: SessionContent }) {
  const units = useProfile((profile) => profile.units);
  const { setCount, repCount, distanceM, durationS, loadKg } = calculateTotals(session);
  const values = {
    exercises: session.items.length,
    stations: session.items.length,
    rounds: session.roundCount,
    sets: setCount,
    reps: repCount,
    distance: distanceM > 0 ? formatDistance(distanceM) : BLANK_TEXT,
    duration: durationS > 0 ? formatDuration(durationS) : BLANK_TEXT,
    load: loadKg > 0 ? Math.round(fromKilograms(loadKg, units)) : BLANK_TEXT,
  };

  return (
    <StatRow
      stats={STAT_NAMES[session.type].map((name) => ({
        label: t(`training.totals.${name}`, { unit: t(`training.loadUnits.${units}`) }),
        value: String(values[name]),
        testID: `total-${name}`,
      }))}
    />
  );
}
