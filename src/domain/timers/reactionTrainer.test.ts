import { reduceReactionTrainer } from './reactionTrainer';

const flashState = { trial: { stage: 'flash', flashTimeMs: 1000 }, reactionsMs: [] };

test('a touch under 0.100 s after the flash repeats the trial', () => {
  expect(reduceReactionTrainer(flashState, { type: 'touch', timeMs: 1099 })).toEqual({
    trial: { stage: 'waiting', wasEarly: true },
    reactionsMs: [],
  });
});

test('a touch 0.100 s after the flash is recorded', () => {
  const state = reduceReactionTrainer(flashState, { type: 'touch', timeMs: 1100 });

  expect(state.reactionsMs).toEqual([100]);
});

test('starting after a finished set clears its results', () => {
  const finishedState = { trial: { stage: 'finished' }, reactionsMs: [250] };

  expect(reduceReactionTrainer(finishedState, { type: 'start' }).reactionsMs).toEqual([]);
});
