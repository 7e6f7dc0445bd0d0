import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { getElement } from '../lists';
import type { MarkEntry } from '../marks/types';
import {
  findRequiredMark,
  getPointsRange,
  MAX_REALISTIC_POINTS,
  type RequiredMark,
} from '../scoring/findRequiredMark';
import { scoreEntry, type ScoringParameters } from '../scoring/scoreMark';
import type { Standing, Standings } from './standings';
import type { Competition } from './types';

type LeaderMark = {
  entry: MarkEntry;
  /** `entered` is a result, `expected` is the user's choice, `estimated` is the mean score. */
  source: 'entered' | 'expected' | 'estimated';
};

/** The leader's final total, given a mark in the one remaining row. */
export type LeaderProjection = LeaderMark & {
  leader: Standing;
  rowIndex: number;
  parameters: ScoringParameters;
  isHandTimed: boolean;
  finalTotal: number;
};

/** Returns null unless `standing.total` includes every row except one. */
function findRemainingIndex({ rowParameters, rowPoints }: Standing): number | null {
  const indexes = range(rowParameters.length).filter(
    (index) => (rowPoints[index] ?? null) === null,
  );
  return indexes.length === 1 ? getElement(indexes, 0) : null;
}

function findLeaderMark(
  leader: Standing,
  parameters: ScoringParameters,
  isHandTimed: boolean,
  expectedMark: Competition['expectedMark'],
): LeaderMark | null {
  const disciplineId = parameters.discipline.id;
  const entry = leader.entries[disciplineId];
  if (entry) return { entry, source: 'entered' };

  if (expectedMark?.athleteId === leader.id && expectedMark.disciplineId === disciplineId) {
    return { entry: { mark: expectedMark.mark, isHandTimed }, source: 'expected' };
  }

  const { minPoints, maxPoints } = getPointsRange(parameters, isHandTimed);
  const meanPoints = Math.round(leader.total / (leader.rowParameters.length - 1));
  const points = clamp(meanPoints, minPoints + 1, maxPoints);
  const required = findRequiredMark(points, parameters, isHandTimed);
  if (required.kind !== 'mark') return null;
  return { entry: { mark: required.mark, isHandTimed }, source: 'estimated' };
}

/** Returns null unless `standings` leave one discipline, and it is still being contested. */
export function findLeaderProjection(
  { rows }: Standings,
  { expectedMark, handTimedDisciplineIds }: Competition,
): LeaderProjection | null {
  const contenders = rows.filter((row) => row.rank !== null && row.withdrawalIndex === null);
  if (contenders.length < 2) return null;

  const leader = getElement(contenders, 0);
  const rowIndex = findRemainingIndex(leader);
  if (rowIndex === null) return null;

  const parameters = getElement(leader.rowParameters, rowIndex);
  const disciplineId = parameters.discipline.id;
  if (contenders.every(({ entries }) => entries[disciplineId])) return null;

  const isHandTimed = handTimedDisciplineIds.includes(disciplineId);
  const leaderMark = findLeaderMark(leader, parameters, isHandTimed, expectedMark);
  if (!leaderMark) return null;

  const finalTotal = leader.total + scoreEntry(leaderMark.entry, parameters);
  return { ...leaderMark, leader, rowIndex, parameters, isHandTimed, finalTotal };
}

/**
 * Finds the worst mark that exceeds the leader's `finalTotal`, and so passes under every tie rule.
 * Returns null for the leader, and unless `rowIndex` is the athlete's only row left to contest.
 */
export function findPassingMark(
  standing: Standing,
  { leader, rowIndex, isHandTimed, finalTotal }: LeaderProjection,
): RequiredMark | null {
  if (standing.id === leader.id || standing.withdrawalIndex !== null) return null;

  const parameters = getElement(standing.rowParameters, rowIndex);
  const hasEntry = standing.entries[parameters.discipline.id] !== undefined;
  if (hasEntry || findRemainingIndex(standing) !== rowIndex) return null;

  const points = finalTotal + 1 - standing.total;
  if (points > MAX_REALISTIC_POINTS) return { kind: 'unreachable' };
  return findRequiredMark(points, parameters, isHandTimed);
}
