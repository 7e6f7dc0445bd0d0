import type { SampleData, SampleOptions } from './SampleData';

export function createCompetitionSamples(_options: SampleOptions): SampleData {
  return {};
}
