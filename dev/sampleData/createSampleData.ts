import { DEFAULT_PROFILE } from '../../src/domain/profile';
import { createCompetitionSamples } from './competitions';
import { createRecordSamples } from './records';
import type { SampleData, SampleOptions } from './SampleData';
import { createScorecardSamples } from './scorecards';
import { createTimerSamples } from './timers';
import { createTrainingSamples } from './training';

export function createSampleData(options: SampleOptions): SampleData {
  return {
    profile: { ...DEFAULT_PROFILE, isOnboarded: true, dateOfBirth: '2001-04-18' },
    ...createScorecardSamples(options),
    ...createCompetitionSamples(options),
    ...createRecordSamples(options),
    ...createTrainingSamples(options),
    ...createTimerSamples(options),
  };
}
