import { screen } from '@testing-library/react-native';
import { press, pressKeys, typeText } from '../actions';
import { renderApp } from '../renderApp';
import { createEntries, openCalculator } from '../scorecards';

const QUADKIDS_ID = 'gb-m-quadkids-primary';
/** Score 50, 60, 60 and 49 points. */
const QUADKIDS_MARKS = [1200, 13000, 3000, 180];

const BULGARIAN_ID = 'bg-u14-m-tetrathlon';
/** A published result of 305 points. */
const BULGARIAN_MARKS = [790, 525, 910, 15149];

function openWithMarks(eventId, marks, draftFields = {}) {
  return openCalculator({
    eventId,
    draft: { entries: createEntries(marks, eventId), ...draftFields },
  });
}

async function openReverse(query, eventId) {
  await renderApp();
  await press('home-tile-reverse', 'reverse-event');
  await typeText('event-search', query);
  await press(`event-${eventId}`);
}

describe('calculator', () => {
  test.each([
    ['power', 'ch-m-ubs-kids-cup', '1046 296 1976', '660'],
    ['reciprocal and square-root', 'de-u16-f-tetrathlon', '1349 489 749 148', '1915'],
    ['linear', 'no-13-m-indoor-tetrathlon', '1052 476 947 15480', '2888'],
    ['lookup', BULGARIAN_ID, '790 525 910 23149', '305'],
  ])('reproduces a published total on %s formulas', async (_model, eventId, keys, expected) => {
    await openCalculator({ eventId });

    await pressKeys(keys);

    expect(screen.getByTestId('total-points')).toHaveTextContent(expected);
  });

  test('shows the hurdle height and the implement on their rows', async () => {
    await openCalculator({ eventId: 'no-13-m-indoor-tetrathlon' });

    expect(screen.getByTestId('row-60m-hurdles')).toHaveTextContent(/76\.2 cm/);
    expect(screen.getByTestId('row-shot-put')).toHaveTextContent(/3 kg/);
  });

  test('analyses QuadKids scores on their own scale', async () => {
    await openWithMarks(QUADKIDS_ID, QUADKIDS_MARKS);

    await press('calculator-stats');

    expect(screen.getByTestId('stats-median')).toHaveTextContent('55');
    expect(screen.getByTestId('stats-sprints')).toHaveTextContent(/50 · 23%/);
  });

  test('keeps the total of a saved Bulgarian set after a restart', async () => {
    const app = await openWithMarks(BULGARIAN_ID, BULGARIAN_MARKS);
    await press('calculator-menu', 'menu-save');
    await typeText('set-name', 'София');
    await press('form-submit');

    await app.restart();
    await press('home-resume', 'calculator-menu', 'menu-sets');

    expect(screen.getByTestId('result-set')).toHaveTextContent(/София.*305/);
  });
});

describe('targets', () => {
  test.each([
    [230, /Jump 2\.02.* for 230/],
    [180, /Any mark makes 180/],
    [271, /271 is out of reach/],
  ])('states what a QuadKids total of %i needs after 170 points', async (targetTotal, expected) => {
    await openWithMarks(QUADKIDS_ID, QUADKIDS_MARKS.slice(0, 3), { targetTotal });

    expect(screen.getByTestId('requirement')).toHaveTextContent(expected);
  });

  test('reaches a Bulgarian target with the time in the banner', async () => {
    await openWithMarks(BULGARIAN_ID, BULGARIAN_MARKS.slice(0, 3), { targetTotal: 305 });
    const requiredTime = String(screen.getByText(/^2:\d\d\.\d\d$/).props.children);

    await pressKeys(`${requiredTime}⏎`);

    expect(screen.getByTestId('total-points')).toHaveTextContent('305');
  });

  test.each([
    [QUADKIDS_ID, 400],
    [BULGARIAN_ID, 600],
  ])('refuses a target total for %s above %i', async (eventId, maxTotal) => {
    await openCalculator({ eventId });
    await press('mode-targets', 'target-total');

    await pressKeys(`${maxTotal + 1}⏎`);

    expect(screen.getByText(new RegExp(`to ${maxTotal}\\.`))).toBeOnTheScreen();
  });

  test('spreads a QuadKids target total over the rows', async () => {
    await openCalculator({ eventId: QUADKIDS_ID });
    await press('mode-targets', 'fill-targets', 'fill-from-total');

    await pressKeys('240⏎');

    expect(screen.getByTestId('projected-total')).toHaveTextContent('240');
  });
});

describe('reverse calculator', () => {
  test.each([
    ['quadkids primary', QUADKIDS_ID, '50', '12.00'],
    ['bulgaria tetrathlon', BULGARIAN_ID, '12', '11.00'],
  ])('finds the mark in %s', async (query, eventId, points, expected) => {
    await openReverse(query, eventId);

    await pressKeys(points);

    expect(screen.getByTestId('reverse-mark')).toHaveTextContent(expected);
  });

  test('gives the next threshold for points that a lookup table skips', async () => {
    await openReverse('bulgaria tetrathlon', BULGARIAN_ID);

    await pressKeys('10');

    expect(screen.getByTestId('reverse-card')).toHaveTextContent(/11\.10.*11 points/);
  });

  test.each([
    ['quadkids primary', 100, QUADKIDS_ID],
    ['bulgaria tetrathlon', 150, BULGARIAN_ID],
  ])('says that %s ends at %i points', async (query, maxPoints, eventId) => {
    await openReverse(query, eventId);

    await pressKeys(String(maxPoints + 1));

    expect(screen.getByText(new RegExp(`ends at ${maxPoints} points`))).toBeOnTheScreen();
  });
});
