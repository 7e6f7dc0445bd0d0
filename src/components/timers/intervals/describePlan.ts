import { getElement } from '../../../domain/lists';
import type { Phase, Step } from '../../../domain/timers/phases';
import type { IntervalPlan, Station } from '../../../domain/timers/types';
import { t } from '../../../i18n';
import type { ColorName } from '../../../theme/colors';

const STEP_COLORS = { ready: 'positive', work: 'accent', rest: 'jumps' } as const;
const INTERVAL_COLORS = ['accent', 'jumps', 'throws', 'distance'] as const;

export function getStepColor({ kind, index }: Pick<Step, 'kind' | 'index'>): ColorName {
  return kind === 'interval' ? getElement(INTERVAL_COLORS, index) : STEP_COLORS[kind];
}

/** Formats `step` as "Work", "Rest", "Get ready" or "Interval 2". */
export function formatStepName({ kind, index }: Pick<Step, 'kind' | 'index'>): string {
  return t(`timers.run.steps.${kind}`, { number: index + 1 });
}

export function formatStationName({ label }: Station, index: number): string {
  return label || t('timers.circuit.stationNumber', { number: index + 1 });
}

/** Like `formatStepName`, but names a work step after its station. */
export function formatActivity(plan: IntervalPlan, step: Step): string {
  return plan.kind === 'circuit' && step.kind === 'work'
    ? formatStationName(getElement(plan.stations, step.index), step.index)
    : formatStepName(step);
}

export function formatPlanName({ name, kind }: IntervalPlan): string {
  return name || t(`timers.${kind}.title`);
}

export function formatRound({ roundCount }: IntervalPlan, { roundIndex }: Phase): string {
  return t('timers.run.roundOf', { number: roundIndex + 1, roundCount });
}
