import { getDiscipline } from '../../data/disciplines';
import { expandInput } from './digitInput';

test.each([
  ['1500m', '43', '4:3', '0.00'],
  ['1500m', '430', '4:30', '.00'],
  ['100m', '1', '1', '0.00'],
  ['100m', '1050', '10.50', ''],
  ['long-jump', '7', '7', '.00'],
  ['long-jump', '7.5', '7.5', ''],
])(
  'expands %s input %s to "%s" with padding "%s"',
  (disciplineId, text, typedText, paddingText) => {
    expect(expandInput(text, getDiscipline(disciplineId))).toEqual({ typedText, paddingText });
  },
);
