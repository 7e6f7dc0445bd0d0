import mapValues from 'lodash/mapValues';
import type { DisciplineId } from '../events/types';
import { isMeasured } from '../marks/types';
import { findWithdrawalIndex, scoreEntries, type Entries } from '../scoring/scoreEntries';
import type { ScoringParameters } from '../scoring/scoreMark';
import type { Athlete } from './types';

/** An athlete whose `entries` carry the competition's timing. */
export type ScoredAthlete = Athlete & {
  rowParameters: ScoringParameters[];
  /** Null for a blank row and for every row after a DNS. */
  rowPoints: (number | null)[];
  withdrawalIndex: number | null;
};

/** An entry whose timing is already correct keeps its identity, so its row can skip rendering. */
export function applyTiming(entries: Entries, handTimedDisciplineIds: DisciplineId[]): Entries {
  return mapValues(entries, (entry, disciplineId) => {
    const isHandTimed = handTimedDisciplineIds.includes(disciplineId);
    const needsChange = isMeasured(entry) && Boolean(entry.isHandTimed) !== isHandTimed;
    return needsChange ? { ...entry, isHandTimed } : entry;
  });
}

export function scoreAthlete(
  athlete: Athlete,
  rowParameters: ScoringParameters[],
  handTimedDisciplineIds: DisciplineId[],
): ScoredAthlete {
  const entries = applyTiming(athlete.entries, handTimedDisciplineIds);
  return {
    ...athlete,
    entries,
    rowParameters,
    rowPoints: scoreEntries(entries, rowParameters),
    withdrawalIndex: findWithdrawalIndex(entries, rowParameters),
  };
}
