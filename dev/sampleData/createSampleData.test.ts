import { collections } from '../../src/storage/collections';
import { MAX_VALUE_BYTES } from '../../src/storage/createRepository';
import { createEnvelope, parseEnvelope } from '../../src/storage/envelope';
import { createSampleData } from './createSampleData';
import { SAMPLE_SIZES } from './SampleData';
import { serializeData } from './serializeData';

describe.each(SAMPLE_SIZES)('%s data', (size) => {
  const data = createSampleData({ size, today: '2027-01-09' });

  test.each(Object.keys(data))('%s passes its schema unchanged', (name) => {
    const envelope = createEnvelope(collections[name], data[name]);

    expect(parseEnvelope(collections[name], envelope)).toEqual(data[name]);
  });

  test('every collection fits in one stored value', () => {
    const byteCounts = serializeData(data).map(([, text]) => Buffer.byteLength(text));

    expect(Math.max(...byteCounts)).toBeLessThan(MAX_VALUE_BYTES);
  });
});
