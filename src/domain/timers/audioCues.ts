import { getElement } from '../lists';
import { findPhase, getFinishMs, type Phase } from './phases';
import type { IntervalPlan } from './types';

const COUNTDOWN_CLIPS = ['three', 'two', 'one'] as const;
const INTERVAL_CLIPS = ['go', 'interval-two', 'interval-three', 'interval-four'] as const;

/** Longer than every clip, so that a later cue never overlaps an announcement. */
const ANNOUNCEMENT_MS = 1500;

export type CueClip =
  | (typeof COUNTDOWN_CLIPS)[number]
  | (typeof INTERVAL_CLIPS)[number]
  | 'get-ready'
  | 'work'
  | 'rest'
  | 'next-station'
  | 'finished';

/** A `warning` precedes a change of phase; a `transition` is that change. */
export type CueKind = 'warning' | 'transition' | 'finish';

export type AudioCue = { elapsedMs: number; clip: CueClip; kind: CueKind };

/** Returns true if "next station" has time to play between "rest" and the countdown. */
function announcesNextStation(plan: IntervalPlan, phase: Phase): boolean {
  return (
    phase.kind === 'rest' &&
    phase.durationMs >= 2 * ANNOUNCEMENT_MS + COUNTDOWN_CLIPS.length * 1000 &&
    findPhase(plan, phase.endMs)?.index !== phase.index
  );
}

function getOpeningClip(plan: IntervalPlan, phase: Phase): CueClip {
  if (phase.kind === 'ready') return 'get-ready';
  if (phase.kind === 'interval') return getElement(INTERVAL_CLIPS, phase.index);
  if (phase.kind === 'rest') return 'rest';

  const previousPhase = findPhase(plan, phase.startMs - 1);
  const isDirectChange = previousPhase?.kind === 'work' && previousPhase.index !== phase.index;
  return isDirectChange ? 'next-station' : 'work';
}

function listPhaseCues(plan: IntervalPlan, phase: Phase): AudioCue[] {
  const earliestWarningMs = phase.startMs + ANNOUNCEMENT_MS;
  const cues: AudioCue[] = [
    {
      elapsedMs: phase.startMs,
      clip: getOpeningClip(plan, phase),
      kind: phase.kind === 'ready' ? 'warning' : 'transition',
    },
  ];
  if (announcesNextStation(plan, phase)) {
    cues.push({ elapsedMs: earliestWarningMs, clip: 'next-station', kind: 'warning' });
  }
  COUNTDOWN_CLIPS.forEach((clip, index) => {
    const elapsedMs = phase.endMs - (COUNTDOWN_CLIPS.length - index) * 1000;
    if (elapsedMs >= earliestWarningMs) cues.push({ elapsedMs, clip, kind: 'warning' });
  });
  return cues;
}

/** Returns the first cue of `plan` at or after `fromMs`, or null if `fromMs` is past the finish. */
export function findNextCue(plan: IntervalPlan, fromMs: number): AudioCue | null {
  const phase = findPhase(plan, fromMs);
  if (phase) {
    const cue = listPhaseCues(plan, phase).find(({ elapsedMs }) => elapsedMs >= fromMs);
    return cue ?? findNextCue(plan, phase.endMs);
  }
  const finishMs = getFinishMs(plan);
  return fromMs > finishMs ? null : { elapsedMs: finishMs, clip: 'finished', kind: 'finish' };
}
