import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { AccessibilityInfo } from 'react-native';
import { LEAD_IN_MS } from '../../src/domain/timers/phases';
import { advanceTime, press, pressByName, pressKeys, typeText } from '../actions';
import { openTimer } from '../timers';

const tabata = { id: 'tabata', name: 'Tabata', intervalsS: [20, 10], roundCount: 8 };

function openRepeatTimer(intervalsS, roundCount) {
  return openTimer('RepeatTimer', {
    data: { timerSettings: { repeat: { intervalsS, roundCount } } },
  });
}

async function loadTabata() {
  const app = await openTimer('RepeatTimer', { data: { repeatPresets: [tabata] } });
  await pressByName('Tabata', 'radio');
  return app;
}

test('repeats its intervals in each round', async () => {
  await openRepeatTimer([30, 20, 10], 2);

  await press('repeat-start');
  await advanceTime(LEAD_IN_MS + 95_000);

  expect(screen.getByText('Round 2 of 2')).toBeOnTheScreen();
  expect(screen.getByTestId('run-activity')).toHaveTextContent('Interval 2');
  expect(screen.getByTestId('run-remaining')).toHaveTextContent('0:15');
});

describe('intervals', () => {
  test('adds an interval to the total', async () => {
    await openRepeatTimer([30], 2);

    await press('interval-add');
    await pressKeys('130⏎');

    expect(screen.getByTestId('plan-total')).toHaveTextContent('4:00');
  });

  test('removes an interval from the total', async () => {
    await openRepeatTimer([30, 20], 2);

    await pressByName('Remove interval 1');

    expect(screen.getByTestId('plan-total')).toHaveTextContent('0:40');
  });

  test('sets a common duration in one tap', async () => {
    await openRepeatTimer([30], 1);

    await press('interval-0');
    await pressByName('0:45');

    expect(screen.getByTestId('plan-total')).toHaveTextContent('0:45');
  });

  test('offers no fifth interval', async () => {
    await openRepeatTimer([10, 20, 30, 40], 2);

    expect(screen.queryByTestId('interval-add')).toBeNull();
  });

  test('does not offer to remove the only interval', async () => {
    await openRepeatTimer([30], 2);

    expect(screen.queryByRole('button', { name: 'Remove interval 1' })).toBeNull();
  });

  test.each([
    ['175', 'Seconds after the minutes must be under 60.'],
    ['0', 'Enter a time from 0:01 to 1:39:59.'],
  ])('rejects the duration %s', async (keys, expectedMessage) => {
    await openRepeatTimer([30], 2);

    await press('interval-0');
    await pressKeys(`${keys}⏎`);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('announces a rejected duration to screen readers', async () => {
    await openRepeatTimer([30], 2);
    await press('interval-0');
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressKeys('175⏎');

    expect(announce.mock.calls).toEqual([['Seconds after the minutes must be under 60.']]);
  });
});

describe('presets', () => {
  test('saves the current settings', async () => {
    const app = await openRepeatTimer([20, 10], 8);

    await press('preset-form');
    await typeText('preset-name', 'Tabata');
    await press('form-submit');

    expect(app.readStored('repeatPresets')).toEqual([{ ...tabata, id: expect.any(String) }]);
  });

  test('loads a preset', async () => {
    await loadTabata();

    expect(screen.getByTestId('plan-total')).toHaveTextContent('4:00');
  });

  test('edits the selected preset', async () => {
    const app = await loadTabata();

    await press('preset-form');
    await pressByName('Increase Rounds');
    await press('form-submit');

    expect(app.readStored('repeatPresets')).toEqual([{ ...tabata, roundCount: 9 }]);
  });

  test('removes an interval from a preset', async () => {
    const app = await loadTabata();

    await press('preset-form');
    await pressByName('Remove interval 1');
    await press('form-submit');

    expect(app.readStored('repeatPresets')).toEqual([{ ...tabata, intervalsS: [10] }]);
  });

  test('deletes the selected preset', async () => {
    const app = await loadTabata();

    await press('preset-form', 'form-delete');

    expect(app.readStored('repeatPresets')).toEqual([]);
  });

  test('restores a deleted preset on Undo', async () => {
    const app = await loadTabata();
    await press('preset-form', 'form-delete');

    await pressByName('Undo');

    expect(app.readStored('repeatPresets')).toEqual([tabata]);
  });

  test('refuses an Undo that would restore a 21st preset', async () => {
    const otherPresets = times(19, (index) => ({
      id: `preset-${index}`,
      name: 'Hills',
      intervalsS: [45],
      roundCount: 1,
    }));
    const app = await openTimer('RepeatTimer', {
      data: { repeatPresets: [tabata, ...otherPresets] },
    });
    await pressByName('Tabata', 'radio');
    await press('preset-form', 'form-delete', 'preset-form');
    await typeText('preset-name', 'Strides');
    await press('form-submit');

    await pressByName('Undo');

    expect(app.readStored('repeatPresets')).toHaveLength(20);
  });

  test('refuses a 21st preset', async () => {
    const repeatPresets = times(20, (index) => ({ ...tabata, id: `preset-${index}` }));
    await openTimer('RepeatTimer', { data: { repeatPresets } });

    await press('preset-form');

    expect(screen.getByTestId('toast')).toHaveTextContent(/You can keep 20 presets/);
  });
});
