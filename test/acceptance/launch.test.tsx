import { screen } from '@testing-library/react-native';
import { performAction, press, pressKeys } from '../actions';
import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../renderApp';
import { createResultSet } from '../scorecards';

describe('while a large collection is being read', () => {
  let app;
  let finishRead;

  beforeEach(async () => {
    const services = createFakeServices();
    const { getItem } = services.keyValueStore;
    const pendingRead = new Promise((resolve) => (finishRead = resolve));
    services.keyValueStore.getItem = async (key) => {
      if (key === 'tallymark/resultSets') await pendingRead;
      return getItem(key);
    };
    app = await renderApp({
      services,
      data: { resultSets: [createResultSet(1)], recentEventIds: ['heptathlon-women'] },
    });
  });

  test('a calculator scores', async () => {
    await press('home-main-event');
    await pressKeys('1050');

    expect(screen.getByTestId('total-points')).toHaveTextContent('975');
  });

  test('a mark is not written', async () => {
    await press('home-main-event');
    await pressKeys('1050');

    expect(app.readStored('drafts')).toEqual({});
  });

  test('a mark is written once the read finishes', async () => {
    await press('home-main-event');
    await pressKeys('1050');

    await performAction(finishRead);

    expect(app.readStored('drafts')['decathlon-men'].entries['100m'].mark).toBe(1050);
  });

  test('opening a calculator keeps the stored recent events', async () => {
    await press('home-main-event');

    await performAction(finishRead);

    expect(app.readStored('recentEventIds')).toEqual(['decathlon-men', 'heptathlon-women']);
  });

  test('Records shows a loading state instead of an empty one', async () => {
    await press('home-tile-records');

    expect(screen.getByText('Loading your data')).toBeOnTheScreen();
  });

  test('a sheet appears only once the read finishes', async () => {
    await press('home-main-event', 'calculator-menu');
    expect(screen.queryByTestId('menu-sets')).toBeNull();

    await performAction(finishRead);

    expect(screen.getByTestId('menu-sets')).toHaveTextContent(/1 of 10/);
  });
});
