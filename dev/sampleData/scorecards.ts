import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import zipObject from 'lodash/zipObject';
import { events, getEvent } from '../../src/data/events';
import { resolveScoringParameters } from '../../src/data/resolveScoringParameters';
import { addCalendarDays } from '../../src/domain/dates';
import type { CombinedEvent } from '../../src/domain/events/types';
import type { Mark } from '../../src/domain/marks/types';
import { createDraft } from '../../src/domain/scorecard/editScorecard';
import { distributeTargetTotal } from '../../src/domain/scorecard/fillTargets';
import { extractScorecard } from '../../src/domain/scorecard/resultSets';
import type { ResultSet, Targets } from '../../src/domain/scorecard/types';
import type { Entries } from '../../src/domain/scoring/scoreEntries';
import type { SampleData, SampleOptions } from './SampleData';

const DECATHLON = getEvent('decathlon-men');
const SET_NAMES = ['National Championships', 'Spring Multi-Events Open', 'Regional Championships'];

function keyByDiscipline(marks: Mark[]): Targets {
  const disciplineIds = DECATHLON.rows.slice(0, marks.length).map((row) => row.disciplineId);
  return zipObject(disciplineIds, marks);
}

function toEntries(marks: Targets): Entries {
  return mapValues(marks, (mark) => (mark ? { mark } : undefined));
}

/** Returns a full card that averages `meanPoints` a row; `seed` varies the strong rows. */
export function createSampleEntries(
  event: CombinedEvent,
  meanPoints: number,
  seed: number,
): Entries {
  const weights = event.rows.map((_row, index) => 10 + Math.sin(seed * 7 + index * 2.3));
  const rowParameters = resolveScoringParameters(event, null);
  return toEntries(
    distributeTargetTotal(meanPoints * event.rows.length + (seed % 7), rowParameters, weights),
  );
}

export function createScorecardSamples({ size, today }: SampleOptions): SampleData {
  function createResultSet(event: CombinedEvent, index: number): ResultSet {
    const date = addCalendarDays(today, -45 * (index + 3));
    return {
      ...extractScorecard(createDraft(event.id, date)),
      id: `${event.id}-set-${index}`,
      name: SET_NAMES[index] ?? `League match ${index}`,
      entries: createSampleEntries(event, 784 - index * 13, index + 1),
      createdAt: Date.parse(date),
      updatedAt: Date.parse(date),
    };
  }

  const setEvents = size === 'large' ? events.slice(0, 30) : [DECATHLON];
  const setIndexes = range(size === 'large' ? 10 : SET_NAMES.length);

  return {
    recentEventIds: [DECATHLON.id],
    drafts: {
      [DECATHLON.id]: {
        ...createDraft(DECATHLON.id, today),
        entries: toEntries(keyByDiscipline([1084, 731, 1392, 201, 4895, 1452, 4130, 470, 5820])),
        targets: keyByDiscipline([1090, 725, 1400, 200, 4920, 1459, 4350, 470, 5750, 27410]),
        targetTotal: 8000,
      },
    },
    resultSets: setEvents.flatMap((event) =>
      setIndexes.map((index) => createResultSet(event, index)),
    ),
  };
}
