export const TODAY = '2027-06-09';

export const RUN = {
  id: 'run',
  type: 'run',
  name: 'Speed endurance',
  roundCount: 1,
  items: [{ label: '', reps: 6, distanceM: 300, restS: 180, recoveryType: 'walk' }],
};

export const CIRCUIT = {
  id: 'circuit',
  type: 'circuit',
  name: 'Core circuit',
  roundCount: 3,
  items: [
    { label: 'Plank', workS: 40, restS: 20 },
    { label: 'V-sits', workS: 45, restS: 10 },
  ],
};

export const WEIGHTS = {
  id: 'weights',
  type: 'weight',
  name: 'Max strength',
  roundCount: 1,
  items: [
    { label: 'Back squat', sets: 4, reps: 5, loadKg: 100 },
    { label: 'Pull-ups', sets: 3, reps: 8 },
  ],
};

export const WARM_UP = {
  id: 'warm-up',
  type: 'warmup',
  name: 'Track warm-up',
  roundCount: 1,
  items: [{ label: 'Easy jog', workS: 300 }],
};

export function createPlannedSession(session, date = TODAY) {
  return { id: `${session.id}-${date}`, date, sessionId: session.id };
}

export function createDoneSession({ id, ...session }, date = TODAY, note = '') {
  return { ...createPlannedSession({ id }, date), completion: { note, session } };
}
