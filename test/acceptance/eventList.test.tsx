import { screen } from '@testing-library/react-native';
import { press, pressByName, pressKeys, typeText } from '../actions';
import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../renderApp';

async function openEventList(options = {}) {
  const app = await renderApp(options);
  await press('home-tile-calculators');
  return app;
}

async function openNationalEvents(regionCode, profile = {}) {
  const services = createFakeServices();
  services.locale.getRegionCode.mockReturnValue(regionCode);
  const app = await openEventList({ services, profile });
  await press('category-national');
  return app;
}

async function chooseCountry(name, code) {
  await press('choose-country');
  await typeText('country-search', name);
  await press(`country-${code}`);
}

function getListedEventIds() {
  return screen
    .getAllByTestId(/^event-(?!search)/)
    .map((row) => row.props.testID.replace('event-', ''));
}

describe('categories', () => {
  test('lists the events of the profile’s sex first', async () => {
    await openEventList({ profile: { sex: 'F' } });

    await press('category-masters');

    expect(getListedEventIds()[0]).toBe('masters-heptathlon-women');
  });

  test('names the country of a recent national event', async () => {
    await openEventList({ data: { recentEventIds: ['se-f-castorama'] } });

    expect(screen.getByTestId('recent-event-se-f-castorama')).toHaveTextContent(/Sweden/);
  });

  test('lists an event as recent, with its total, on return from its calculator', async () => {
    await openEventList();
    await press('event-decathlon-men');

    await pressKeys('1050');
    await press('header-back');

    expect(screen.getByTestId('recent-event-decathlon-men')).toHaveTextContent(/in progress · 975/);
  });
});

describe('search', () => {
  test('shows the country, division and local name of a national match', async () => {
    await openEventList();

    await typeText('event-search', '四種');

    expect(screen.getByTestId('event-jp-f-junior-high-tetrathlon')).toHaveTextContent(
      /Japan · Girls · Junior high school 女子四種競技/,
    );
  });

  test('ranks the selected country first', async () => {
    await openEventList({ profile: { countryCode: 'DE' } });

    await typeText('event-search', 'fuenfkampf');

    expect(getListedEventIds()[0]).toBe('de-u20-m-pentathlon');
  });

  test('returns to the selected category after clearing a search without matches', async () => {
    await openEventList();
    await press('category-other');
    await typeText('event-search', 'marathon');

    await pressByName('Clear the search');

    expect(getListedEventIds()[0]).toBe('icosathlon-men');
  });
});

describe('national events', () => {
  test('starts on the device’s region', async () => {
    await openNationalEvents('NO');

    expect(screen.getByTestId('choose-country')).toHaveTextContent(/Norway/);
  });

  test.each(['KE', null])('asks for a country when the region is %s', async (regionCode) => {
    await openNationalEvents(regionCode);

    expect(screen.getByText('Where do you compete?')).toBeOnTheScreen();
  });

  test('uses the device’s region if the stored country is unknown', async () => {
    await openNationalEvents('NO', { countryCode: 'XX' });

    expect(screen.getByTestId('choose-country')).toHaveTextContent(/Norway/);
  });

  test('remembers the chosen country after a restart', async () => {
    const app = await openNationalEvents('GB');
    await chooseCountry('swe', 'SE');

    await app.restart();
    await press('home-tile-calculators', 'category-national');

    expect(screen.getByTestId('choose-country')).toHaveTextContent(/Sweden/);
  });

  test('groups a country’s formats by age group', async () => {
    await openNationalEvents('BG');

    const headings = screen.getAllByRole('heading', { name: /^U\d+$/ });

    expect(headings.map((heading) => heading.props.children)).toEqual(['U14', 'U16']);
  });

  test('lists a country’s own formats before the international ones', async () => {
    await openNationalEvents('TT');

    expect(getListedEventIds()).toEqual([
      'tt-m-u17-octathlon',
      'decathlon-men',
      'heptathlon-women',
    ]);
  });

  test('opens the standard calculator for an international format', async () => {
    const app = await openNationalEvents('JM');

    await press('event-decathlon-men');

    expect(app.readStored('recentEventIds')).toEqual(['decathlon-men']);
  });

  test('states both coverage counts in the country picker', async () => {
    await openNationalEvents('GB');

    await press('choose-country');

    expect(
      screen.getByText('65 countries, with 158 national formats in 26 of them'),
    ).toBeOnTheScreen();
  });

  test('marks the current country in the picker', async () => {
    await openNationalEvents('GB', { countryCode: 'US' });

    await press('choose-country');

    expect(screen.getByTestId('country-US')).toBeChecked();
  });

  test('explains a country search without matches', async () => {
    await openNationalEvents('GB');
    await press('choose-country');

    await typeText('country-search', 'atlantis');

    expect(screen.getByText('No country found')).toBeOnTheScreen();
  });

  test('changes the country from inside the event picker', async () => {
    await renderApp();
    await press('home-tile-reverse', 'reverse-event', 'category-national');

    await chooseCountry('swe', 'SE');
    await press('event-se-m-castorama');

    expect(screen.getByTestId('reverse-event')).toHaveTextContent(/Castorama/);
  });
});
