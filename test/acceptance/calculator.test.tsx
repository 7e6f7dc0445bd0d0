import { screen } from '@testing-library/react-native';
import { press, pressByName, pressKeys } from '../actions';
import { DECATHLON_KEYS } from '../keys';
import { renderApp } from '../renderApp';
import { createEntries, DECATHLON_MARKS, openCalculator } from '../scorecards';

const threeMarkDraft = { entries: createEntries(DECATHLON_MARKS.slice(0, 3)) };

test('scores 100 m 10.50 as 975 in an empty app', async () => {
  await renderApp({ profile: { isOnboarded: false } });
  await press('onboarding-submit', 'home-tile-calculators', 'event-decathlon-men');

  await pressKeys('10.50⏎');

  expect(screen.getByTestId('points-100m')).toHaveTextContent('975');
});

test('scores long jump 7.00 as 814', async () => {
  await openCalculator();

  await press('row-long-jump');
  await pressKeys('7.00⏎');

  expect(screen.getByTestId('points-long-jump')).toHaveTextContent('814');
});

test('keeps a decathlon entered in 38 taps after a restart', async () => {
  const app = await openCalculator();
  await pressKeys(DECATHLON_KEYS);

  await app.restart();
  await press('home-resume');

  expect(screen.getByTestId('total-points')).toHaveTextContent('9126');
});

test('activates the first blank row on opening', async () => {
  await openCalculator({ draft: threeMarkDraft });

  expect(screen.getByTestId('row-high-jump')).toBeSelected();
});

test('previews points on the row without changing the total', async () => {
  await openCalculator();

  await pressKeys('11');

  expect(screen.getByTestId('points-100m')).toHaveTextContent('861');
  expect(screen.getByTestId('total-points')).toHaveTextContent('0');
});

test('commits pending input when the screen is left', async () => {
  const app = await openCalculator();

  await pressKeys('11');
  await press('header-back');

  expect(app.readStored('drafts')['decathlon-men'].entries).toEqual({ '100m': { mark: 1100 } });
});

test('commits pending input when the app is backgrounded', async () => {
  const app = await openCalculator();

  await pressKeys('11');
  await app.setAppState('background');

  expect(app.readStored('drafts')['decathlon-men'].entries).toEqual({ '100m': { mark: 1100 } });
});

test('shows an error for 60 or more seconds and scores nothing', async () => {
  await openCalculator();

  await press('row-1500m');
  await pressKeys('47500');

  expect(screen.getByTestId('row-1500m')).toHaveTextContent(/Seconds must be under 60/);
  expect(screen.getByTestId('total-points')).toHaveTextContent('0');
});

test('keeps an implausible mark with a warning', async () => {
  await openCalculator();

  await pressKeys('8.5⏎');

  expect(screen.getByTestId('row-100m')).toHaveTextContent(/usually 9.00 to 45.00.*8.50/);
});

test('labels the highest and lowest rows', async () => {
  await openCalculator({ draft: threeMarkDraft });

  expect(screen.getByTestId('row-long-jump')).toHaveTextContent(/Highest/);
  expect(screen.getByTestId('row-shot-put')).toHaveTextContent(/Lowest/);
});

test('shows day subtotals', async () => {
  await openCalculator({ draft: { entries: createEntries(DECATHLON_MARKS.slice(0, 6)) } });

  expect(screen.getByText('Day 1 · 4563')).toBeOnTheScreen();
  expect(screen.getByText('Day 2 · 1007')).toBeOnTheScreen();
});

test('counts NM as done with 0 points', async () => {
  await openCalculator({ draft: threeMarkDraft });

  await press('key-status', 'status-NM');

  expect(screen.getByTestId('points-high-jump')).toHaveTextContent('0');
  expect(screen.getByText(/4 of 10/)).toBeOnTheScreen();
});

test('shows the event as DNF after a DNS', async () => {
  await openCalculator({ draft: threeMarkDraft });

  await press('key-status', 'status-DNS', 'keypad-hide');

  expect(screen.getByText('Total · DNF')).toBeOnTheScreen();
});

test('restores cleared marks with Undo', async () => {
  await openCalculator({ draft: threeMarkDraft });
  await press('calculator-menu', 'menu-clear');
  expect(screen.getByTestId('total-points')).toHaveTextContent('0');

  await pressByName('Undo');

  expect(screen.getByTestId('total-points')).toHaveTextContent('2824');
});

test('withdraws Undo once a new mark is entered', async () => {
  await openCalculator({ draft: threeMarkDraft });
  await press('calculator-menu', 'menu-clear');

  await pressKeys('1100');

  expect(screen.queryByText('Undo')).toBeNull();
});

test('reopens a hidden keypad when a row is pressed', async () => {
  await openCalculator();
  await press('keypad-hide');
  expect(screen.queryByTestId('key-1')).toBeNull();

  await press('row-discus');

  expect(screen.getByTestId('key-1')).toBeOnTheScreen();
});

test('labels the total of an estimated event', async () => {
  await openCalculator({ eventId: 'runners-decathlon-men' });

  expect(screen.getByText('Estimated')).toBeOnTheScreen();
});

describe('hand timing', () => {
  test('applies to sprints entered after the chip is switched on', async () => {
    await openCalculator();

    await press('hand-time');
    await pressKeys('11⏎');

    expect(screen.getByTestId('row-100m')).toHaveTextContent(/11\.24.*11\.0h808/);
  });

  test('is kept when a time is erased and retyped', async () => {
    await openCalculator({ draft: { entries: { '100m': { mark: 1200, isHandTimed: true } } } });

    await press('row-100m');
    await pressKeys('⌫⌫⌫⌫⌫ 1100');

    expect(screen.getByTestId('points-100m')).toHaveTextContent('808');
  });

  test('applies to one race alone', async () => {
    await openCalculator({
      draft: { entries: { '100m': { mark: 1100 }, '400m': { mark: 5000 } } },
    });

    await press('calculator-menu', 'menu-timing', 'hand-time-400m', 'sheet-close');

    expect(screen.getByTestId('points-400m')).toHaveTextContent('808');
    expect(screen.getByTestId('points-100m')).toHaveTextContent('861');
  });
});

describe('feet and inches', () => {
  test('fills 7.01 from 23 ft 0 in', async () => {
    await openCalculator();

    await press('row-long-jump', 'key-imperial');
    await pressKeys('23 0⏎');

    expect(screen.getByTestId('row-long-jump')).toHaveTextContent(/23′ 0″7\.01/);
  });

  test('shows them beside a metric mark in an imperial profile', async () => {
    await openCalculator({ profile: { units: 'imperial' }, draft: threeMarkDraft });

    await pressKeys('200');

    expect(screen.getByTestId('row-high-jump')).toHaveTextContent(/6′ 6¾″/);
  });

  test('leaves a metric mark unchanged if the converter is submitted unedited', async () => {
    await openCalculator({ draft: { entries: { discus: { mark: 5054 } } } });

    await press('row-discus', 'key-imperial', 'imperial-inches', 'key-enter');

    expect(screen.getByTestId('mark-discus')).toHaveTextContent('50.54');
  });
});

test('an imperial profile shares field marks with their feet and inches', async () => {
  const draft = { entries: createEntries([1055, 701]) };
  const app = await openCalculator({ draft, profile: { units: 'imperial' } });

  await press('calculator-menu', 'menu-share');

  expect(app.services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('100 m: 10.55 (963)\nLong jump: 7.01 / 23′ 0″ (816)'),
  );
});
