import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { press, pressByName, pressKeys } from '../actions';
import { createBest, createResult, createTotal } from '../records';
import { expectRows, openRecords } from '../recordScreens';

describe('history', () => {
  const historyResults = [
    createResult('long-jump', 690, { date: '2025-05-01' }),
    createResult('long-jump', 710),
    createTotal(7400, { date: '2026-07-01' }),
  ];
  const openHistory = (results = historyResults) =>
    openRecords('History', { data: { historyResults: results } });

  test('lists marks and totals, latest first', async () => {
    await openHistory();

    expectRows('performance', [/7400/, /7\.10/, /6\.90/]);
  });

  test('filters by discipline and year', async () => {
    await openHistory();

    await press('history-subject', 'option-long-jump', 'history-year', 'option-2026');

    expectRows('performance', [/7\.10/]);
  });

  test('offers to clear a filter that matches nothing', async () => {
    await openHistory();
    await press('history-subject', 'option-decathlon-men', 'history-year', 'option-2025');

    await pressByName('Show all results');

    expect(screen.getAllByTestId('performance')).toHaveLength(3);
  });

  test('stores an added event total', async () => {
    const app = await openHistory([]);

    await press('record-add-first', 'kind-total', 'record-total');
    await pressKeys('7314⏎');
    await press('form-submit');

    expect(app.readStored('historyResults')).toEqual([
      createTotal(7314, { id: expect.any(String), date: '2027-06-09' }),
    ]);
  });

  test('shows an edited mark', async () => {
    await openHistory([createResult('long-jump', 710)]);

    await press('performance', 'record-mark');
    await pressKeys('725⏎');
    await press('form-submit');

    expectRows('performance', [/7\.25/]);
  });

  test('shows the empty state after the last result is deleted', async () => {
    await openHistory([createTotal(7400)]);

    await press('performance', 'form-delete');

    expect(screen.getByText('Every result in one place')).toBeOnTheScreen();
  });

  test('mounts only the first rows of 5,000 results', async () => {
    await openHistory(range(5000).map(() => createResult('long-jump', 700)));

    expect(screen.getAllByTestId('performance').length).toBeLessThan(30);
  });
});

describe('progression', () => {
  const expectChart = (description) =>
    expect(screen.getByTestId('year-chart')).toHaveAccessibleName(description);

  test('charts the best of each year from history and bests', async () => {
    const historyResults = [createResult('long-jump', 700), createResult('long-jump', 731)];
    const bests = [createBest('long-jump', 662, { type: 'SB', date: '2022-07-01' })];

    await openRecords('Progression', { data: { historyResults, bests } });

    expectChart('2022: 6.62, 2026: 7.31');
  });

  test('gives the best in feet and inches for an imperial profile', async () => {
    const historyResults = [createResult('long-jump', 701)];

    await openRecords('Progression', { data: { historyResults }, profile: { units: 'imperial' } });

    expect(screen.getByText(/· 23′ 0″/)).toBeOnTheScreen();
  });

  test('labels the chart in feet and inches for an imperial profile', async () => {
    const historyResults = [createResult('long-jump', 701)];

    await openRecords('Progression', { data: { historyResults }, profile: { units: 'imperial' } });

    expectChart('2026: 23′ 0″');
  });

  test('gives the gain of a field mark with its unit', async () => {
    const historyResults = [
      createResult('long-jump', 662, { date: '2022-07-01' }),
      createResult('long-jump', 731),
    ];

    await openRecords('Progression', { data: { historyResults } });

    expect(screen.getByText('+0.69 m since 2022')).toBeOnTheScreen();
  });

  test('leaves out training bests', async () => {
    const bests = [
      createBest('long-jump', 700),
      createBest('long-jump', 750, { type: 'training' }),
    ];

    await openRecords('Progression', { data: { bests } });

    expectChart('2026: 7.00');
  });

  test('compares a hand time after correction', async () => {
    const historyResults = [
      createResult('100m', 1080, { isHandTimed: true }),
      createResult('100m', 1100),
    ];

    await openRecords('Progression', { data: { historyResults } });

    expectChart('2026: 11.00');
  });

  test('charts each implement separately', async () => {
    const historyResults = [
      createResult('shot-put', 1600, { ageGroup: 'U18', date: '2020-06-01' }),
      createResult('shot-put', 1400),
    ];
    await openRecords('Progression', { data: { historyResults } });

    await pressByName('U18 · 5 kg', 'radio');

    expectChart('2020: 16.00');
  });

  test('states the gain of an event total since its first year', async () => {
    const historyResults = [createTotal(7000, { date: '2024-06-01' }), createTotal(7400)];

    await openRecords('Progression', { data: { historyResults } });

    expect(screen.getByText('+400 since 2024')).toBeOnTheScreen();
  });
});
