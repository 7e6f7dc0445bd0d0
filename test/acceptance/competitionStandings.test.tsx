import { screen } from '@testing-library/react-native';
import { press, pressKeys } from '../actions';
import { createAthlete, createCompetition, createMedallists } from '../competitions';
import { openCompetition } from '../openCompetition';

test('shows rank, total and gap in rank order', async () => {
  await openCompetition(createCompetition(createMedallists()));

  const [first, second] = screen.getAllByTestId(/^standing-/);

  expect(first).toHaveTextContent(/^1Athlete B.*6810Winner$/);
  expect(second).toHaveTextContent(/^2Athlete C.*6775−35$/);
});

test('shows the standings after an earlier discipline', async () => {
  await openCompetition(createCompetition(createMedallists()));

  await press('discipline-100m-hurdles');

  expect(screen.getByTestId('standing-C')).toHaveTextContent(/1149Leader/);
});

test('calls a partly entered discipline provisional', async () => {
  await openCompetition(createCompetition([createAthlete('A', [1400]), createAthlete('B')]));

  expect(screen.getByText('Provisional: 1 mark is still to come.')).toBeOnTheScreen();
});

test('shows DNF and its cause after a DNS', async () => {
  await openCompetition(createCompetition([createAthlete('A', [1400, 'DNS'])]));

  expect(screen.getByTestId('standing-A')).toHaveTextContent(/did not start high jumpDNF/);
});

test('shows the passing marks for the leader’s mark that the coach types', async () => {
  await openCompetition(createCompetition(createMedallists(6)));

  await press('leader-mark');
  await pressKeys('21654⏎');

  expect(screen.getByTestId('standing-C')).toHaveTextContent(/2:06\.69 to pass/);
});

test('shares the standings that are on screen', async () => {
  const app = await openCompetition(createCompetition(createMedallists()));

  await press('discipline-100m-hurdles', 'competition-share', 'share-message');

  expect(app.services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('1. Athlete C (bib 3) · 1149'),
  );
});

test('includes pending input in shared results', async () => {
  const app = await openCompetition(
    createCompetition([createAthlete('A', [1400]), createAthlete('B')]),
  );
  await press('enter-next-marks');

  await pressKeys('13.56');
  await press('competition-share', 'share-message');

  expect(app.services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('1. Athlete B (bib 2) · 1041'),
  );
});

test.each([
  ['share-text-file', 'county-championships-2027-06-09.txt'],
  ['share-csv-file', 'county-championships-2027-06-09.csv'],
])('%s shares %s', async (testId, name) => {
  const app = await openCompetition(createCompetition(createMedallists()));

  await press('competition-share', testId);

  expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name, content: expect.stringContaining('6810') }),
  );
});
