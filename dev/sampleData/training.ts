import type { SampleData, SampleOptions } from './SampleData';

export function createTrainingSamples(_options: SampleOptions): SampleData {
  return {};
}
