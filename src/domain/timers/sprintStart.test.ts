import { classifyStart, INITIAL_SPRINT_START_STATE, reduceSprintStart } from './sprintStart';

const BEEP_REQUEST_ACTIONS = [{ type: 'start' }, { type: 'timeout' }, { type: 'timeout' }];

function reduceAfterBeepRequest(...actions) {
  return [...BEEP_REQUEST_ACTIONS, ...actions].reduce(
    reduceSprintStart,
    INITIAL_SPRINT_START_STATE,
  );
}

test('floating-point error does not turn 0.100 s into a false start', () => {
  // 1100.1 - 1000.1 is 99.99999999999989.
  expect(classifyStart(1000.1, 1100.1)).toEqual({ kind: 'valid', reactionMs: 100 });
});

test('a touch between the request and the onset is before the beep', () => {
  const state = reduceAfterBeepRequest(
    { type: 'touch', timeMs: 990 },
    { type: 'beepOnset', timeMs: 1000 },
  );

  expect(state.outcomes).toEqual([{ kind: 'beforeBeep' }]);
});

test('the first touch counts when the onset is reported late', () => {
  const state = reduceAfterBeepRequest(
    { type: 'touch', timeMs: 1130 },
    { type: 'touch', timeMs: 1190 },
    { type: 'beepOnset', timeMs: 1000 },
  );

  expect(state.outcomes).toEqual([{ kind: 'valid', reactionMs: 130 }]);
});

test('a touch after the result adds no outcome', () => {
  const state = reduceAfterBeepRequest(
    { type: 'beepOnset', timeMs: 1000 },
    { type: 'touch', timeMs: 1130 },
    { type: 'touch', timeMs: 1190 },
  );

  expect(state.outcomes).toHaveLength(1);
});

test('a beep failure after cancelling is ignored', () => {
  const state = reduceAfterBeepRequest({ type: 'cancel' }, { type: 'beepFailure' });

  expect(state).toEqual(INITIAL_SPRINT_START_STATE);
});
