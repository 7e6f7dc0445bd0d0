import type { UnitSystem } from '../../domain/profile';
import { formatDuration } from '../../domain/timers/duration';
import { fromKilograms } from '../../domain/training/loads';
import { calculateTotals } from '../../domain/training/sessions';
import type { SessionContent, SessionItem, SessionType } from '../../domain/training/types';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatText';

export function formatDistance(distanceM: number): string {
  return t('marks.units.m', { value: distanceM });
}

function formatLoad(value: number, units: UnitSystem): string {
  return t(units === 'imperial' ? 'marks.units.lb' : 'marks.units.kg', { value });
}

/** Formats the repetitions of `item`: "6 × 300 m", "800 m", "4 × 5" or "10 reps". */
function formatReps({ sets, reps, distanceM }: SessionItem): string {
  if (distanceM !== undefined) {
    return reps && reps > 1 ? `${reps} × ${formatDistance(distanceM)}` : formatDistance(distanceM);
  }
  if (reps === undefined) return '';
  return sets ? `${sets} × ${reps}` : t('training.counts.reps', { count: reps });
}

function formatRecovery({ restS, recoveryType }: SessionItem): string | undefined {
  if (restS === undefined) return recoveryType && t(`training.untimedRecoveries.${recoveryType}`);
  return t(`training.recoveries.${recoveryType ?? 'rest'}`, { duration: formatDuration(restS) });
}

export function describeItem(item: SessionItem, type: SessionType, units: UnitSystem) {
  const { label, loadKg, workS } = item;
  const details = joinDetails(
    loadKg !== undefined && formatLoad(fromKilograms(loadKg, units), units),
    workS !== undefined && formatDuration(workS),
    formatRecovery(item),
  );
  return type === 'run'
    ? { title: formatReps(item), subtitle: joinDetails(label, details) }
    : { title: label, subtitle: joinDetails(formatReps(item), details) };
}

/** Summarizes `session` in one line: "6 stations · 3 rounds". */
export function formatSessionSummary(session: SessionContent, units: UnitSystem): string {
  const { repCount, distanceM, durationS, loadKg } = calculateTotals(session);
  const count = session.items.length;

  switch (session.type) {
    case 'warmup':
      return joinDetails(
        t('training.counts.exercises', { count }),
        durationS > 0 && t('training.counts.minutes', { count: Math.ceil(durationS / 60) }),
      );
    case 'run':
      return joinDetails(t('training.counts.reps', { count: repCount }), formatDistance(distanceM));
    case 'circuit':
      return joinDetails(
        t('training.counts.stations', { count }),
        t('training.counts.rounds', { count: session.roundCount }),
      );
    case 'weight': {
      const load = formatLoad(Math.round(fromKilograms(loadKg, units)), units);
      return joinDetails(
        t('training.counts.exercises', { count }),
        loadKg > 0 && t('training.totals.lifted', { load }),
      );
    }
  }
}
