import { createMedication } from '../../../test/records';
import { createDeclaration, getMedicationStatus } from './medications';

const TODAY = '2027-06-09';

test.each([
  ['2020-01-01', null, 1],
  ['2027-05-01', '2027-06-02', 1],
  ['2027-05-01', '2027-06-01', 0],
  [TODAY, '2027-07-01', 1],
  ['2027-06-10', null, 0],
])(
  'declares a medication taken from %s to %s %i times on 9 June',
  (startDate, endDate, expectedCount) => {
    const declaration = createDeclaration(
      [createMedication('Ibuprofen', startDate, endDate)],
      TODAY,
    );

    expect(declaration.medications).toHaveLength(expectedCount);
  },
);

test('treats a medication as current on its last day', () => {
  expect(getMedicationStatus(createMedication('Ibuprofen', '2027-06-01', TODAY), TODAY)).toBe(
    'current',
  );
});
