import { screen } from '@testing-library/react-native';
import omit from 'lodash/omit';
import { getCollectionKey } from '../../src/storage/keys';
import { press, pressByName, pressKeys } from '../actions';
import exportV1 from '../fixtures/export-v1.json';
import { renderApp } from '../renderApp';
import { createResultSet, openCalculator } from '../scorecards';

/** 23′ 1″ is 7.04 m, which converts back to 23′ 1¼″. */
const IMPERIAL_TARGETS = { targets: { 'long-jump': 704 }, targetInches: { 'long-jump': 277 } };

function expectLongJump(text) {
  expect(screen.getByTestId('row-long-jump')).toHaveTextContent(text, { exact: false });
}

test('a target is shown as entered after a restart', async () => {
  const app = await openCalculator();
  await press('mode-targets', 'row-long-jump', 'key-imperial');
  await pressKeys('231⏎');

  await app.restart();
  await press('home-tile-calculators', 'recent-event-decathlon-men', 'mode-targets');

  expectLongJump('23′ 1″');
});

test('a metric target replaces the entered feet and inches', async () => {
  await openCalculator({ draft: IMPERIAL_TARGETS, profile: { units: 'imperial' } });

  await press('mode-targets', 'row-long-jump');
  await pressKeys('701');

  expectLongJump('23′ 0″');
});

test('a target copied from a set keeps its feet and inches', async () => {
  const entries = { 'long-jump': { mark: 704, enteredInches: 277 } };
  await openCalculator({ data: { resultSets: [createResultSet(1, { entries })] } });

  await press('mode-targets', 'fill-targets');
  await pressByName(/^Set 1/);

  expectLongJump('23′ 1″');
});

test('a saved set keeps the feet and inches of its targets', async () => {
  const app = await openCalculator({ draft: IMPERIAL_TARGETS });

  await press('calculator-menu', 'menu-save', 'form-submit');

  expect(app.readStored('resultSets')).toMatchObject([IMPERIAL_TARGETS]);
});

test('targets filled from a total replace the entered feet and inches', async () => {
  await openCalculator({ draft: IMPERIAL_TARGETS });

  await press('mode-targets', 'fill-targets', 'fill-from-total');
  await pressKeys('7000⏎');

  expect(screen.getByTestId('row-long-jump')).not.toHaveTextContent(/′/);
});

test('Undo restores the feet and inches of cleared targets', async () => {
  await openCalculator({ draft: IMPERIAL_TARGETS });
  await press('mode-targets', 'fill-targets', 'clear-targets');

  await pressByName('Undo');

  expectLongJump('23′ 1″');
});

test('a set stored without targetInches loads its own targets', async () => {
  const metricSet = omit(createResultSet(1, { targets: { 'long-jump': 701 } }), 'targetInches');
  const imperialSet = createResultSet(2, IMPERIAL_TARGETS);
  await openCalculator({
    draft: imperialSet,
    data: { resultSets: [metricSet, imperialSet] },
    profile: { units: 'imperial' },
  });

  await press('calculator-menu', 'menu-sets');
  await pressByName(/^Set 1/);
  await press('mode-targets');

  expectLongJump('23′ 0″');
});

test('a draft stored at version 1 opens with its targets', async () => {
  const app = await renderApp({ data: { recentEventIds: ['decathlon-men'] } });
  const storedText = JSON.stringify(exportV1.collections.drafts);
  app.services.keyValueStore.items.set(getCollectionKey('drafts'), storedText);

  await app.restart();
  await press('home-resume', 'mode-targets');

  expect(screen.getByTestId('mark-100m')).toHaveTextContent('10.90');
});
