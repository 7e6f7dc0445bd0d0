/** A timer's elapsed time at one instant, from which any later elapsed time follows. */
export type Checkpoint = {
  elapsedMs: number;
  /** The Unix time of that instant, or null while the timer is stopped. */
  wallTimeMs: number | null;
};

export type LaneNumber = 1 | 2;

export type LaneLaps = {
  laneNumber: LaneNumber;
  /** The duration of each lap, in whole hundredths of a second. Their sum is the lane's total. */
  lapsMs: number[];
};

/** An entry of the stopwatch history: one or two lanes, each with at least one lap. */
export type StopwatchRun = { id: string; startedAt: number; name?: string; lanes: LaneLaps[] };

export type StopwatchLane = LaneLaps & { checkpoint: Checkpoint };

export type Stopwatch = {
  /** Identifies the history entry that stopping writes. Null until a lane is started. */
  run: Pick<StopwatchRun, 'id' | 'startedAt'> | null;
  lanes: StopwatchLane[];
};

export type Repeat = { intervalsS: number[]; roundCount: number };

export type RepeatPreset = Repeat & { id: string; name: string };

/** `label` may be empty, and a `restS` of 0 leads directly to the next station. */
export type Station = { label: string; workS: number; restS: number };

export type Circuit = { stations: Station[]; roundCount: number };

/** `name` is empty unless the plan comes from a preset or a training session. */
export type IntervalPlan = { name: string } & (
  ({ kind: 'repeat' } & Repeat) | ({ kind: 'circuit' } & Circuit)
);

export type IntervalRun = { plan: IntervalPlan; checkpoint: Checkpoint };

export type SprintStartSettings = {
  isHandsFree: boolean;
  /** The delay between "on your marks" and "set" while `isHandsFree`. */
  preparationS: number;
  isFlashOn: boolean;
};

export type TimerSettings = { repeat: Repeat; circuit: Circuit; sprintStart: SprintStartSettings };
