import sum from 'lodash/sum';
import { parsePublishedEntry } from '../scripts/publishedResults';
import { scoreEntry } from '../src/domain/scoring/scoreMark';
import { getRowParameters } from './parameters';

test.each([
  {
    eventId: 'decathlon-men',
    marks: '10.62 8.07 16.57 2.00 47.74 13.80 45.51 5.00 68.53 4:35.13',
    total: 8902,
  },
  {
    eventId: 'decathlon-men',
    marks: '10.8 7.62 16.28 2.13 47.9 15.9 44.70 4.10 57.60 4:58.7',
    isHandTimed: true,
    total: 7910,
  },
  { eventId: 'heptathlon-women', marks: '14.10 1.80 14.38 25.44 6.00 35.44 DNF', total: 5038 },
  {
    eventId: 'throws-pentathlon-men',
    marks: '61.46 16.30 32.86 41.04 18.66',
    age: 42,
    total: 4011,
  },
  {
    eventId: 'masters-decathlon-men',
    marks: '15.77 3.90 7.19 NM 88.28 18.39 20.72 1.70 17.90 9:00.41',
    age: 78,
    total: 3859,
  },
  { eventId: 'de-u16-f-block-run', marks: '13.47 13.38 4.39 28.50 8:08.86', total: 2310 },
  { eventId: 'ch-m-ubs-kids-cup', marks: '10.46 2.96 19.76', total: 660 },
  { eventId: 'no-13-m-indoor-tetrathlon', marks: '10.52 4.76 9.47 1:54.80', total: 2888 },
  { eventId: 'se-m-castorama', marks: '16.92 46.63 66.00 47.40', total: 3388 },
])(
  'reproduces the published $eventId total of $total',
  ({ eventId, marks, age, isHandTimed, total }) => {
    const rowPoints = getRowParameters({ eventId, age }).map((parameters, index) => {
      const entry = parsePublishedEntry(
        marks.split(' ')[index],
        parameters.discipline,
        isHandTimed,
      );
      return scoreEntry(entry, parameters);
    });

    expect(sum(rowPoints)).toBe(total);
  },
);
