export const THREE_STATIONS = [
  { label: 'Press-ups', workS: 20, restS: 10 },
  { label: 'Side plank', workS: 30, restS: 10 },
  { label: 'Lunges', workS: 20, restS: 10 },
];

/** With the defaults, a round lasts 100 s, and the plan 90 s after its lead-in. */
export function createCircuitPlan(fields = {}) {
  return { kind: 'circuit', name: '', stations: THREE_STATIONS, roundCount: 1, ...fields };
}

export function createRepeatPlan(intervalsS, roundCount) {
  return { kind: 'repeat', name: '', intervalsS, roundCount };
}
