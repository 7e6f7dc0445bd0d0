import { screen } from '@testing-library/react-native';
import { press, pressByName, typeText } from '../actions';
import { createAthlete, createCompetition, createField, createMedallists } from '../competitions';
import { openCompetition } from '../openCompetition';
import { renderApp } from '../renderApp';
import { openCalculator } from '../scorecards';

async function openCreateForm() {
  const app = await renderApp();
  await press('home-tile-calculators', 'open-competitions', 'competition-create');
  return app;
}

async function selectEvent(query, eventId) {
  await press('competition-event');
  await typeText('event-search', query);
  await press(`event-${eventId}`);
}

test('creates a competition with a name, date, tie rule and hand timing', async () => {
  const app = await openCreateForm();

  await typeText('competition-name', ' Club Open ');
  await app.pickDate('competition-date', '2027-07-03');
  await press('tie-rule-countback', 'hand-time-400m', 'form-submit');

  expect(app.readStored('competitions')).toMatchObject([
    {
      name: 'Club Open',
      date: '2027-07-03',
      tieRule: 'countback',
      handTimedDisciplineIds: ['400m'],
    },
  ]);
});

test('requires a name', async () => {
  await openCreateForm();

  await press('form-submit');

  expect(screen.getByText('Fill this in to save.')).toBeOnTheScreen();
});

test('creates a graded competition from the calculator of a masters event', async () => {
  const eventId = 'throws-pentathlon-men';
  const app = await openCalculator({ eventId, profile: { dateOfBirth: '1975-01-01' } });

  await press('calculator-menu', 'menu-competitions', 'competition-create');
  await typeText('competition-name', 'Masters Open');
  await press('form-submit');

  expect(app.readStored('competitions')).toMatchObject([
    { eventId, tieRule: 'wma', editionId: 'wma-2023' },
  ]);
});

test('returns to the list after a confirmed deletion', async () => {
  const app = await openCompetition(createCompetition(createMedallists()));

  await press('competition-edit', 'form-delete', 'confirm-accept');

  expect(app.readStored('competitions')).toEqual([]);
  expect(screen.getByText('Score the whole field')).toBeOnTheScreen();
});

describe('changing the event', () => {
  test('names the marks that stop counting', async () => {
    await openCompetition(createCompetition(createMedallists()));

    await press('competition-edit');
    await selectEvent('indoor pentathlon', 'indoor-pentathlon-women');

    expect(screen.getByTestId('unused-marks')).toHaveTextContent(
      /9 marks.*100 m hurdles, 200 m, javelin/,
    );
  });

  test('keeps every mark', async () => {
    const app = await openCompetition(createCompetition(createMedallists()));

    await press('competition-tab-marks', 'competition-edit');
    await selectEvent('indoor pentathlon', 'indoor-pentathlon-women');
    await press('form-submit');

    expect(app.readCompetition()).toMatchObject({
      eventId: 'indoor-pentathlon-women',
      athletes: createMedallists(),
    });
  });

  test('turns grading off for an event without age factors', async () => {
    const athletes = [createAthlete('A', [1400], { age: 50 })];
    const app = await openCompetition(createCompetition(athletes, { editionId: 'wma-2023' }));

    await press('competition-edit');
    await selectEvent('octathlon', 'octathlon-u18-men');
    await press('form-submit');

    expect(app.readCompetition()).toMatchObject({ editionId: null, athletes });
  });

  test('is refused if the edition lacks a factor for an athlete', async () => {
    const competition = createCompetition([createAthlete('A', [], { age: 50 })], {
      editionId: 'wma-2006',
    });
    const app = await openCompetition(competition);

    await press('competition-edit');
    await selectEvent('icosathlon', 'icosathlon-women');
    await press('form-submit');

    expect(screen.getAllByText(/do not cover every athlete/)[0]).toBeOnTheScreen();
    expect(app.readCompetition()).toEqual(competition);
  });
});

describe('athletes', () => {
  async function addAthlete(name, bib) {
    await typeText('athlete-name', name);
    await typeText('athlete-bib', bib);
    await press('form-submit');
  }

  test('are added one after another in one form', async () => {
    const app = await openCompetition(createCompetition());
    await press('athletes-add');

    await addAthlete('Athlete A', '14');
    await addAthlete('Athlete B', '7');

    expect(app.readCompetition().athletes).toMatchObject([
      { name: 'Athlete A', bib: '14' },
      { name: 'Athlete B', bib: '7' },
    ]);
    expect(screen.getByTestId('athlete-name')).toHaveDisplayValue('');
  });

  test('get a warning for a repeated bib', async () => {
    await openCompetition(createCompetition([createAthlete('A')]));

    await press('competition-tab-athletes', 'athletes-add');
    await typeText('athlete-bib', '1');

    expect(screen.getByText('Athlete A also has bib 1.')).toBeOnTheScreen();
  });

  test('cannot have an age that the edition lacks', async () => {
    await openCompetition(
      createCompetition([], { eventId: 'decathlon-women', editionId: 'wma-2006' }),
    );

    await press('athletes-add');
    await typeText('athlete-age', '96');
    await addAthlete('Athlete A', '1');

    expect(screen.getByText(/do not cover age 96/)).toBeOnTheScreen();
  });

  test('are added from a pasted list', async () => {
    const app = await openCompetition(createCompetition());

    await press('athletes-paste');
    await typeText('athlete-list', '14\tAthlete A\nAthlete B; 7');
    await pressByName('Add 2 athletes');

    expect(app.readCompetition().athletes).toMatchObject([{ bib: '14' }, { bib: '7' }]);
  });

  test('are not added while a pasted line is invalid', async () => {
    await openCompetition(createCompetition());

    await press('athletes-paste');
    await typeText('athlete-list', '14, Athlete A\n7');

    expect(screen.getByTestId('invalid-line')).toHaveTextContent(/Line 2: needs a name/);
    expect(screen.getByTestId('athletes-submit')).toBeDisabled();
  });

  test('are copied without their marks, except those already entered', async () => {
    const source = createCompetition(createMedallists(), { id: 'source' });
    const app = await openCompetition(createCompetition([createAthlete('B')]), [source]);

    await press(
      'competition-tab-athletes',
      'athletes-copy',
      'competition-row-source',
      'athletes-submit',
    );

    expect(app.readCompetition().athletes.map(({ name, entries }) => [name, entries])).toEqual([
      ['Athlete B', {}],
      ['Athlete A', {}],
      ['Athlete C', {}],
    ]);
  });

  test('keep their marks when renamed', async () => {
    const app = await openCompetition(createCompetition([createAthlete('A', [1400])]));
    await press('competition-tab-athletes');

    await pressByName('Edit Athlete A');
    await typeText('athlete-name', 'Athlete Z');
    await press('form-submit');

    expect(app.readCompetition().athletes).toEqual([
      createAthlete('A', [1400], { name: 'Athlete Z' }),
    ]);
  });

  test('are restored in order by Undo', async () => {
    const app = await openCompetition(createCompetition(createMedallists()));
    await press('competition-tab-athletes');
    await pressByName('Edit Athlete B');
    await press('form-delete');
    expect(app.readCompetition().athletes).toHaveLength(2);

    await pressByName('Undo');

    expect(app.readCompetition().athletes).toEqual(createMedallists());
  });

  test('are restored without an age that a newly chosen edition lacks', async () => {
    const athletes = [createAthlete('A', [], { age: 96 })];
    const app = await openCompetition(
      createCompetition(athletes, { eventId: 'decathlon-women', editionId: 'wma-2023' }),
    );
    await press('competition-tab-athletes');
    await pressByName('Edit Athlete A');
    await press('form-delete', 'competition-edit', 'edition-wma-2006', 'form-submit');

    await pressByName('Undo');

    expect(app.readCompetition().athletes).toMatchObject([{ id: 'A', age: null }]);
  });

  test('cannot be added to a field of 200', async () => {
    await openCompetition(createCompetition(createField(200)));

    await press('competition-tab-athletes');

    expect(screen.getByText(/this one is full/)).toBeOnTheScreen();
    expect(screen.queryByTestId('athletes-add')).toBeNull();
  });
});
