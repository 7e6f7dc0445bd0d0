import { addCalendarDays, type CalendarDate } from '../../src/domain/dates';
import type {
  Medication,
  ScheduledCompetition,
  Setup,
  TechniqueCue,
} from '../../src/domain/records/types';

const SETUPS = [
  ['100m', 'blocks', 'Front 5, back 9', 'Two foot lengths from the line'],
  ['long-jump', 'runup', '38.40 m, 18 strides', 'Check mark at 9.10 m. Back 30 cm in a tailwind.'],
  ['high-jump', 'runup', '4.20 m out, 17.60 m back', ''],
  ['110m-hurdles', 'blocks', 'Front 4, back 8', 'Eight strides to the first hurdle'],
  ['pole-vault', 'runup', '31.20 m, 14 strides', '4.75 m pole, grip 4.45 m, uprights at 65'],
  ['javelin', 'runup', '24.50 m', 'Withdraw at 11 m'],
] as const;

const CUES = [
  ['100m', 'cue', 'Push for ten strides, then stay tall and loose'],
  [
    '100m',
    'warmup',
    'Jog 800 m and mobility\nA and B skips, 2 × 20 m\n3 build-ups, 2 block starts',
  ],
  ['long-jump', 'cue', 'Tall hips, quick last two strides'],
  ['long-jump', 'warmup', '4 pop-ups, then 2 full run-throughs'],
  ['shot-put', 'cue', 'Legs first, block the left side'],
  ['pole-vault', 'cue', 'Early plant, long trail leg'],
] as const;

/** The numbers are the start and end, in days from today. */
const MEDICATIONS = [
  ['supplement', 'Vitamin D3', '1000 IU a day', -95, null, ''],
  ['supplement', 'Creatine monohydrate', '5 g a day', -40, null, 'Batch tested'],
  ['medication', 'Ibuprofen', '400 mg, twice a day', -6, -3, 'Sore ankle'],
  ['medication', 'Cetirizine', '10 mg a day', -230, -160, 'Hay fever'],
] as const;

/** The number is the date, in days from today. */
const COMPETITIONS = [
  ['Indoor Open', 12, 'indoor-heptathlon-men', 'Sheffield'],
  ['Winter Throws Meeting', 41, null, 'Loughborough'],
  ['Regional Championships', 132, 'decathlon-men', 'Oxford'],
  ['National Championships', -135, 'decathlon-men', 'Bedford'],
] as const;

/** Returns one copy of each list; `copyIndex` makes the ids unique and moves the dates back. */
export function createNoteSamples(today: CalendarDate, copyIndex: number) {
  const createId = (index: number) => `sample-${copyIndex}-${index}`;
  const getDate = (dayOffset: number) => addCalendarDays(today, dayOffset - copyIndex * 60);

  return {
    setups: SETUPS.map(([disciplineId, kind, value, notes], index): Setup => ({
      id: createId(index),
      disciplineId,
      kind,
      value,
      notes,
    })),
    techniqueCues: CUES.map(([disciplineId, kind, text], index): TechniqueCue => ({
      id: createId(index),
      disciplineId,
      kind,
      text,
    })),
    medications: MEDICATIONS.map(([kind, name, dose, start, end, notes], index): Medication => ({
      id: createId(index),
      kind,
      name,
      dose,
      startDate: getDate(start),
      endDate: end === null ? null : getDate(end),
      notes,
    })),
    scheduledCompetitions: COMPETITIONS.map(
      ([name, dayOffset, eventId, location], index): ScheduledCompetition => ({
        id: createId(index),
        name,
        date: getDate(dayOffset),
        eventId,
        location,
      }),
    ),
  };
}
