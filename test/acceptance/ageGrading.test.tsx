import { screen } from '@testing-library/react-native';
import { press, pressKeys } from '../actions';
import { openCalculator } from '../scorecards';

const fiftiethBirthdayProfile = { dateOfBirth: '1977-06-09' };
const sprintDraft = { entries: { '100m': { mark: 1312 } } };

test('applies the factor for 50 on the fiftieth birthday', async () => {
  await openCalculator({ profile: fiftiethBirthdayProfile, draft: sprintDraft });

  await press('age-grading');

  expect(screen.getByTestId('row-100m')).toHaveTextContent(/0\.9031 = 11\.8513\.12681/);
});

test('switching the edition changes the points', async () => {
  await openCalculator({ profile: fiftiethBirthdayProfile, draft: sprintDraft });

  await press('age-grading', 'age-grading', 'edition-wma-2014', 'grading-apply');

  expect(screen.getByTestId('points-100m')).toHaveTextContent('689');
});

test('uses the age on the date of the first mark', async () => {
  await openCalculator({
    profile: fiftiethBirthdayProfile,
    draft: { ...sprintDraft, date: '2027-06-08' },
  });

  await press('age-grading');

  expect(screen.getByTestId('age-grading')).toHaveTextContent('Age 49');
});

test('a masters event opens graded, with the implement of the age group', async () => {
  await openCalculator({ eventId: 'masters-decathlon-men', profile: fiftiethBirthdayProfile });

  expect(screen.getByTestId('row-shot-put')).toHaveTextContent(/6 kg.*1\.1551/);
});

test('a masters event asks for the age without a date of birth', async () => {
  await openCalculator({
    eventId: 'masters-decathlon-men',
    profile: { defaultEditionId: 'wma-2023-one-year' },
  });

  await pressKeys('53⏎ 1312');

  expect(screen.getByTestId('points-100m')).toHaveTextContent('730');
});

test('refuses an age outside 30 to 100', async () => {
  await openCalculator({ eventId: 'masters-decathlon-men' });

  await pressKeys('29⏎');

  expect(screen.getByText('Enter a number from 30 to 100.')).toBeOnTheScreen();
});

test('disables an edition that lacks a factor, with the reason', async () => {
  await openCalculator({ eventId: 'icosathlon-men', profile: { defaultEditionId: 'wma-2006' } });

  await press('age-grading');
  await pressKeys('90⏎');

  expect(screen.getByTestId('edition-wma-2006')).toHaveTextContent(
    /No factor at age 90 for: 400 m hurdles/,
  );
  expect(screen.getByTestId('grading-apply')).toBeDisabled();
});

test('an under-18 event has no age grading', async () => {
  await openCalculator({ eventId: 'octathlon-u18-men' });

  expect(screen.queryByTestId('age-grading')).toBeNull();
});

test('the ultraweight pentathlon names each row by its weight', async () => {
  await openCalculator({ eventId: 'ultraweight-pentathlon-men', profile: fiftiethBirthdayProfile });

  expect(screen.getByTestId('row-weight-throw')).toHaveTextContent(/^25 lb/);
});

test('a draft without marks follows a birthday', async () => {
  const draft = { date: '2027-01-01', ageGrading: { age: 49, editionId: 'wma-2023' } };
  await openCalculator({ profile: fiftiethBirthdayProfile, draft });

  expect(screen.getByTestId('age-grading')).toHaveTextContent('Age 50');
});

test('correcting the date of birth regrades the draft', async () => {
  const app = await openCalculator({ profile: fiftiethBirthdayProfile, draft: sprintDraft });
  await press('age-grading', 'header-back', 'header-back', 'home-tile-profile');

  await app.pickDate('date-of-birth', '1967-06-09');

  expect(app.readStored('drafts')['decathlon-men'].ageGrading.age).toBe(60);
});
