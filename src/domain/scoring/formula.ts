import clamp from 'lodash/clamp';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type { DisciplineKind } from '../events/types';
import type { Mark } from '../marks/types';

/** A segment's marks are seconds or metres, as published. */
type Segment = {
  maxMark: number | null;
  referenceMark: number;
  referencePoints: number;
  slope: number;
};

/** Parallel arrays, worst first, in hundredths: pairs would compile to far more bytecode. */
type LookupModel = { model: 'lookup'; marks: Mark[]; points: number[] };

type Constants = { A: number; B: number; C: number };
type PowerModel = Constants & { model: 'power'; unit: 's' | 'm' | 'cm'; bonus?: number };

export type Formula = { id: string; markFactor?: number; handTimingOffset?: number } & (
  | PowerModel
  | (Constants & { model: 'reciprocal' })
  | (Constants & { model: 'square-root'; segments?: Segment[] })
  | { model: 'linear'; segments: Segment[]; minPoints?: number; maxPoints?: number }
  | LookupModel
);

/** Keeps a value that is an integer in exact arithmetic from flooring to the integer below. */
const FLOOR_EPSILON = 1e-9;

function evaluatePower({ A, B, C, unit, bonus = 0 }: PowerModel, mark: Mark, isTrack: boolean) {
  const x = unit === 'cm' ? mark : mark / 100;
  const base = isTrack ? B - x : x - B;
  return base > 0 ? A * base ** C + bonus : 0;
}

function evaluateSegments(segments: Segment[], x: number): number | undefined {
  const segment = segments.find(({ maxMark }) => maxMark === null || x <= maxMark);
  return segment && segment.referencePoints + segment.slope * (x - segment.referenceMark);
}

function evaluateModel(formula: Formula, mark: Mark, isTrack: boolean): number {
  const x = mark / 100;
  switch (formula.model) {
    case 'power':
      return evaluatePower(formula, mark, isTrack);
    case 'reciprocal':
      return (formula.A / x - formula.B) / formula.C;
    case 'square-root':
      return (
        evaluateSegments(formula.segments ?? [], x) ??
        (formula.A * Math.sqrt(x) - formula.B) / formula.C
      );
    case 'linear': {
      const { segments, minPoints = 0, maxPoints = Infinity } = formula;
      return clamp(evaluateSegments(segments, x) ?? 0, minPoints, maxPoints);
    }
    case 'lookup': {
      const reachedCount = sortedLastIndexBy(formula.marks, mark, (m) => (isTrack ? -m : m));
      return formula.points[reachedCount - 1] ?? 0;
    }
  }
}

export function evaluateFormula(formula: Formula, mark: Mark, kind: DisciplineKind): number {
  return Math.max(0, Math.floor(evaluateModel(formula, mark, kind === 'track') + FLOOR_EPSILON));
}
