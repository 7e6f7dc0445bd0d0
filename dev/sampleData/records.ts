import type { SampleData, SampleOptions } from './SampleData';

export function createRecordSamples(_options: SampleOptions): SampleData {
  return {};
}
