import { screen } from '@testing-library/react-native';
import { createDraft } from '../../src/domain/scorecard/editScorecard';
import { press } from '../actions';
import { createAthlete, createCompetition } from '../competitions';
import { renderApp } from '../renderApp';
import { createEntries } from '../scorecards';

const eventId = 'indoor-triathlon-high-jump-men';
const profile = { units: 'imperial' };
/** Scores 1660, and leaves the high jump. */
const entries = createEntries([1400, 820], eventId);

async function openStandings() {
  const competition = createCompetition(
    [createAthlete('A', [], { entries }), createAthlete('B', [], { entries })],
    { eventId, expectedMark: { athleteId: 'A', disciplineId: 'high-jump', mark: 200 } },
  );
  await renderApp({ profile, data: { competitions: [competition] } });
  await press('home-tile-calculators', 'open-competitions', 'competition-row-county');
}

test('Home gives the required mark in feet and inches', async () => {
  const draft = { ...createDraft(eventId, '2027-06-09'), entries, targetTotal: 2463 };

  await renderApp({ profile, data: { drafts: { [eventId]: draft } } });

  expect(screen.getByTestId('home-resume')).toHaveTextContent(/2\.00.*6′ 6¾″/);
});

test("the standings give the leader's mark in feet and inches", async () => {
  await openStandings();

  expect(screen.getByTestId('leader-mark')).toHaveTextContent(/6′ 6¾″/);
});

test('the standings give a passing mark in feet and inches', async () => {
  await openStandings();

  expect(screen.getByTestId('standing-B')).toHaveTextContent(/2\.01 to pass · 6′ 7″/);
});
