import { getDiscipline } from '../../data/disciplines';
import {
  createImperialInput,
  deleteImperialDigit,
  parseImperialInput,
  typeImperialDigit,
} from './imperialInput';

function typeDigits(disciplineId, digits, initialEntry) {
  const discipline = getDiscipline(disciplineId);
  return [...digits].reduce(
    (input, digit) => typeImperialDigit(input, digit, discipline),
    createImperialInput(discipline, initialEntry),
  );
}

test.each([
  ['high-jump', '511', '5', '11'],
  ['long-jump', '234', '23', '4'],
  ['javelin', '20010', '200', '10'],
])('splits %s digits %s into %s ft %s in', (disciplineId, digits, feet, inches) => {
  expect(typeDigits(disciplineId, digits)).toMatchObject({ feet, inches });
});

test('the first digit replaces the whole initial mark', () => {
  expect(typeDigits('long-jump', '23', { mark: 780 })).toMatchObject({
    feet: '23',
    inches: '',
    quarterCount: 0,
  });
});

test('Backspace in empty inches deletes from the feet', () => {
  expect(deleteImperialDigit(typeDigits('long-jump', '23')).feet).toBe('2');
});

test('12 or more inches after feet are invalid', () => {
  expect(
    parseImperialInput(typeDigits('long-jump', '2312'), getDiscipline('long-jump')),
  ).toBeNull();
});
