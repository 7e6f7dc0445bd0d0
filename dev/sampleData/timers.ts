import type { SampleData, SampleOptions } from './SampleData';

export function createTimerSamples(_options: SampleOptions): SampleData {
  return {};
}
