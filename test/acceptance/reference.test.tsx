import { screen } from '@testing-library/react-native';
import { press } from '../actions';
import { renderApp } from '../renderApp';

const W50_PROFILE = { sex: 'F', dateOfBirth: '1974-03-01' };

async function openReference(profile = {}) {
  await renderApp({ profile });
  await press('home-tile-reference');
}

describe('age group', () => {
  test('opens on the athlete’s own group', async () => {
    await openReference(W50_PROFILE);

    expect(screen.getByText('Women · W50 · your age group')).toBeOnTheScreen();
  });

  test('opens on seniors without a date of birth', async () => {
    await openReference();

    expect(screen.getByText('Men · Senior')).toBeOnTheScreen();
  });

  test('keeps the selected group on another tab', async () => {
    await openReference();

    await press('reference-sex-F', 'reference-age-U18', 'tab-Implements');

    expect(screen.getByTestId('implement-javelin')).toHaveTextContent(/500 g/);
  });
});

describe('hurdles', () => {
  test('shows the height and spacings of the selected group', async () => {
    await openReference();

    await press('reference-age-80');

    expect(screen.getByTestId('hurdles-80')).toHaveTextContent(/68\.6 cm.*11 m.*6 m.*27 m/);
  });

  test('describes the diagram to screen readers', async () => {
    await openReference(W50_PROFILE);

    const name =
      '8 hurdles: 12 m to the first, 7 m between them, and 19 m from the last to the finish';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('uses feet and inches for an imperial profile', async () => {
    await openReference({ units: 'imperial' });

    expect(screen.getByTestId('hurdles-110')).toHaveTextContent(/42″.*45′ 0″.*30′ 0″.*46′ 0″/);
  });

  test('shows the steeplechase of the selected group', async () => {
    await openReference(W50_PROFILE);

    expect(screen.getByTestId(/^steeplechase-/)).toHaveTextContent(
      /2000 m.*18 barriers, 5 water jumps.*76\.2 cm/,
    );
  });
});

describe('implements', () => {
  test('shows pounds beside kilograms for an imperial profile', async () => {
    await openReference({ units: 'imperial' });

    await press('tab-Implements');

    expect(screen.getByTestId('implement-shot-put')).toHaveTextContent(/7\.26 kg.*16 lb/);
  });

  test('compares an implement across age groups', async () => {
    await openReference();

    await press('tab-Implements', 'implement-discus');

    expect(screen.getByTestId('implement-age-75')).toHaveTextContent(/75–79.*1 kg.*750 g/);
  });

  test('says when ultraweights are unconfirmed', async () => {
    await openReference(W50_PROFILE);

    await press('tab-Implements');

    expect(screen.getByText(/could not confirm every weight/)).toBeOnTheScreen();
  });

  test('has no warning for confirmed ultraweights', async () => {
    await openReference();

    await press('tab-Implements', 'reference-age-50');

    expect(screen.getAllByTestId('ultraweight')).toHaveLength(5);
    expect(screen.queryByText(/could not confirm/)).not.toBeOnTheScreen();
  });
});

describe('order of disciplines', () => {
  test('splits an event into its days', async () => {
    await openReference({ sex: 'F' });

    await press('tab-EventOrder');

    expect(screen.getByTestId('order-heptathlon-women')).toHaveTextContent(
      /Day 1.*100 m hurdles.*High jump.*Shot put.*200 m.*Day 2.*Long jump.*Javelin.*800 m/,
    );
  });

  test('opens the calculator of an event', async () => {
    await openReference();

    await press('tab-EventOrder', 'score-indoor-heptathlon-men');

    expect(screen.getByTestId('row-60m')).toBeSelected();
  });
});

test('names the edition of the rules', async () => {
  await openReference();

  await press('tab-Rules');

  expect(screen.getByText(/Technical Rule 39 \(September 2025\)/)).toBeOnTheScreen();
});

test('goes back to Home from any tab', async () => {
  await openReference();

  await press('tab-Rules', 'header-back');

  expect(screen.getByTestId('home-tile-reference')).toBeOnTheScreen();
});
