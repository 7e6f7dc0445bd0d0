import times from 'lodash/times';
import { addCalendarDays, parseCalendarDate, type CalendarDate } from '../../src/domain/dates';
import { MAX_PRESET_COUNT, MAX_STATION_COUNT } from '../../src/domain/timers/settings';
import { MAX_RUN_COUNT } from '../../src/domain/timers/stopwatch';
import type { StopwatchRun } from '../../src/domain/timers/types';
import type { SampleData, SampleOptions } from './SampleData';

const MINUTE_MS = 60_000;

type RunSample = { name?: string; lanesLapsMs: number[][] };

const RUN_SAMPLES: RunSample[] = [
  { name: '1500 m time trial', lanesLapsMs: [[54_820, 75_310, 76_940, 72_450]] },
  { lanesLapsMs: [[37_640]] },
  { name: '400 m, 100 m splits', lanesLapsMs: [[12_310, 11_620, 12_480, 13_770]] },
  {
    lanesLapsMs: [
      [66_140, 67_820, 65_930],
      [68_400, 71_050, 70_260],
    ],
  },
];

/** Spaces `samples` two days apart, in the evening, with the last one two days before `today`. */
function createRuns(samples: RunSample[], today: CalendarDate): StopwatchRun[] {
  return samples.map(({ name, lanesLapsMs }, index) => {
    const noon = parseCalendarDate(addCalendarDays(today, 2 * (index - samples.length)));
    return {
      id: `stopwatch-run-${index}`,
      name,
      startedAt: noon.getTime() + (340 + 7 * index) * MINUTE_MS,
      lanes: lanesLapsMs.map((lapsMs, laneIndex) => ({
        laneNumber: laneIndex === 0 ? 1 : 2,
        lapsMs,
      })),
    };
  });
}

function createLargeSamples(today: CalendarDate): SampleData {
  const lapsMs = times(100, (index) => 88_000 + ((index * 370) % 9000));
  const runSample = {
    name: 'Track marathon relay with the whole training group, timed on every lap',
    lanesLapsMs: [lapsMs, lapsMs.map((lapMs) => lapMs + 1230)],
  };
  const stations = times(MAX_STATION_COUNT, (index) => ({
    label: `Single-leg Romanian deadlift into a knee drive and overhead press, set ${index + 1}`,
    workS: 600,
    restS: 90,
  }));
  return {
    stopwatchRuns: createRuns(
      times(MAX_RUN_COUNT, () => runSample),
      today,
    ),
    repeatPresets: times(MAX_PRESET_COUNT, (index) => ({
      id: `preset-${index}`,
      name: `Winter endurance, week ${index + 1}`,
      intervalsS: [3600, 300, 900, 120],
      roundCount: index + 1,
    })),
    timerSettings: { circuit: { stations, roundCount: 12 } },
  };
}

export function createTimerSamples({ size, today }: SampleOptions): SampleData {
  if (size === 'large') return createLargeSamples(today);
  return {
    stopwatchRuns: createRuns(RUN_SAMPLES, today),
    repeatPresets: [
      { id: 'preset-tabata', name: 'Tabata', intervalsS: [20, 10], roundCount: 8 },
      { id: 'preset-200s', name: '200s on 2:00', intervalsS: [30, 90], roundCount: 8 },
      { id: 'preset-fartlek', name: 'Fartlek', intervalsS: [30, 20, 10, 60], roundCount: 5 },
    ],
    timerSettings: {
      circuit: {
        roundCount: 3,
        stations: ['Press-ups', 'Hurdle hops', 'Side plank', 'Medicine ball throws', 'Lunges'].map(
          (label) => ({ label, workS: 40, restS: 20 }),
        ),
      },
    },
  };
}
